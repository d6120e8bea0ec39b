/* What every page has in common on A4 or Letter. */
@page {
  margin: 10mm;
}
@media print {
  html {
    print-color-adjust: exact;
  }
  body {
    /* Faces of about one width, so that a sheet breaks alike on every system. */
    font-family:
      Arial, "Liberation Sans", Roboto, "DejaVu Sans Condensed", sans-serif;
    line-height: 1.25;
  }
  body::before,
  .help {
    display: none;
  }
  main,
  footer {
    position: relative;
    display: block;
    width: auto;
    max-width: none;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  li {
    break-inside: avoid;
  }
  h2 {
    margin-bottom: 0.3rem;
    break-after: avoid;
  }
  .card {
    padding: 0.6rem 0 0;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .stale {
    position: static;
    margin: 0 0 2mm;
  }
  header {
    min-height: 35mm;
    padding: 6mm 32mm 2mm 0;
    text-align: left;
  }
  header .icon {
    width: 1em;
    height: 1em;
    vertical-align: -0.15em;
  }
  h1 {
    font-size: 1.6rem;
  }
  h1,
  header p {
    text-wrap: wrap;
  }
  .badges,
  .when {
    margin: 0.15rem 0;
  }
  .badge {
    padding-block: 0.1rem;
  }
  .notice {
    margin-bottom: 1.5mm;
    padding: 1mm 3mm;
    border-radius: 2mm;
  }
  .news {
    padding: 0;
  }
  .news li {
    padding: 0.5mm 3mm;
  }
  /* The link as text is the sheet's first line, with its QR code below it. */
  [data-part="scan"] {
    position: absolute;
    inset: 0 0 auto;
  }
  .scan {
    padding: 0;
  }
  .scan span,
  .scan small {
    display: inline;
    color: var(--text);
    font-size: 10pt;
  }
  .qr {
    position: absolute;
    top: 3mm;
    right: -2mm;
    width: 32mm;
  }
  footer {
    padding: 2mm 0 0;
    font-size: 8pt;
  }
}
