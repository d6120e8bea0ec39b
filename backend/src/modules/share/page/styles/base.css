* {
  box-sizing: border-box;
  margin: 0;
}
html {
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    -apple-system,
    "Segoe UI",
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
}
body::before {
  content: "";
  display: block;
  height: 5px;
  background: linear-gradient(90deg, var(--bright), var(--deep));
}
h1 {
  color: var(--deep);
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.25;
  text-wrap: balance;
}
h2 {
  margin-bottom: 8px;
  color: var(--deep);
  font-size: 1.0625rem;
  font-weight: 600;
}
b,
strong {
  font-weight: 600;
}
small {
  color: var(--muted);
  font-size: 0.875rem;
}
a {
  color: var(--deep);
}
a[href^="tel:"] {
  white-space: nowrap;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}
html:not(.scripted) button,
[data-part]:empty {
  display: none;
}
:focus-visible {
  outline: 3px solid var(--slate);
  outline-offset: 2px;
}
a:active,
button:active {
  opacity: 0.7;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* The column */
main,
footer {
  width: 92%;
  max-width: 620px;
  margin: 0 auto;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--ground);
  box-shadow: 0 2px 10px #2563eb12;
}
.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 16px;
  border-radius: 8px;
  background: var(--deep);
  color: var(--ground);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button.quiet {
  background: var(--tint);
  color: var(--deep);
}
.button:hover {
  filter: brightness(0.95);
}
footer {
  padding: 20px 0 32px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
.help a {
  display: inline-block;
  padding: 13px 10px;
}
.problem {
  max-width: 380px;
  padding-top: 22vh;
  text-align: center;
}
