<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="robots" content="noindex" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/favicon.svg" />
    <link rel="apple-touch-icon" href="/app/apple-touch-icon.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url("/app/favicon.svg") center / 72px no-repeat;
      }
      dialog::backdrop {
        background: rgba(15, 23, 42, 0.45);
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript. A ride's public link works without
      it.</noscript
    >
    <div id="root"></div>
  </body>
</html>
