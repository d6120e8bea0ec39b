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
  overflow-wrap: anywhere;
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
[hidden] {
  display: none !important;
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
main,
.summary,
.details {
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
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions .button {
  flex: 1 1 auto;
}
footer {
  padding: 20px 0 32px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
.open-app {
  display: block;
  padding: 12px;
  font-size: 0.9375rem;
}
.problem {
  max-width: 380px;
  padding-top: 22vh;
  text-align: center;
}

/* Whether, when and where */
.ride {
  --state: var(--success);
  --stateTint: var(--successTint);
}
.underWay {
  --state: var(--deep);
  --stateTint: var(--tint);
}
.finished {
  --state: var(--slate);
  --stateTint: var(--field);
}
.canceled {
  --state: var(--dangerText);
  --stateTint: var(--dangerTint);
}
header {
  padding-top: 14px;
  text-align: center;
}
header .icon {
  width: 18px;
  height: 18px;
  margin-right: 6px;
  color: var(--primary);
  vertical-align: -3px;
}
.badges {
  margin-bottom: 6px;
}
.badge {
  display: inline-block;
  padding: 3px 12px;
  border-radius: 99px;
  background: var(--cautionTint);
  color: var(--cautionText);
  font-size: 0.875rem;
  font-weight: 700;
}
.status {
  background: var(--state);
  color: var(--ground);
}
.when {
  margin-top: 6px;
  color: var(--slate);
  font-size: 1.125rem;
  font-weight: 700;
}
.where {
  color: var(--muted);
  font-size: 0.9375rem;
}
.notice {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--stateTint);
  color: var(--state);
  font-size: 0.9375rem;
}
.notice strong {
  display: block;
}
.notice p + p {
  margin-top: 4px;
}
.changes {
  background: var(--cautionTint);
  color: var(--cautionText);
  font-weight: 500;
}
.canceled h1 {
  color: var(--slate);
}
.canceled time {
  text-decoration: line-through;
}
.canceled img {
  filter: grayscale(1);
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
  justify-content: space-evenly;
  padding: 10px 4px;
  color: var(--deep);
  font-size: 0.8125rem;
  text-align: center;
}
.figures span {
  display: flex;
  flex-direction: column;
}
.figures .finish {
  flex-direction: column-reverse;
  justify-content: flex-end;
  text-transform: lowercase;
}
.figures b {
  color: var(--slate);
  font-size: clamp(0.9375rem, 4.7vw, 1.375rem);
  font-weight: 700;
  text-transform: none;
}

/* The map */
.map {
  overflow: hidden;
  padding: 0;
}
.map img {
  display: block;
  width: 100%;
  height: auto;
  background: var(--field);
}
.explore {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 44px;
  border-top: 1px solid var(--border);
  color: var(--deep);
  font-size: 0.9375rem;
  font-weight: 600;
}
.map :focus-visible {
  outline-offset: -3px;
}
.live {
  height: 70vh;
}
.map .live .maplibregl-ctrl-group button {
  width: 44px;
  height: 44px;
}
.marker {
  width: 26px;
  height: 26px;
  border: 2px solid var(--ground);
  border-radius: 50%;
  background: var(--deep);
  color: var(--ground);
  font:
    700 13px/22px system-ui,
    sans-serif;
  text-align: center;
}
.marker-A {
  background: var(--success);
}
.marker-B {
  background: var(--slate);
}
.arrow {
  filter: drop-shadow(1px 0 0 #fff) drop-shadow(-1px 0 0 #fff)
    drop-shadow(0 1px 0 #fff);
}
.arrow::before {
  content: "";
  display: block;
  width: 16px;
  height: 16px;
  background: var(--deep);
  clip-path: polygon(50% 0, 100% 100%, 50% 75%, 0 100%);
}

/* The timetable */
.timetable li {
  display: grid;
  grid-template-columns: 3.1rem 26px minmax(0, 1fr) 44px;
  column-gap: 8px;
  margin-right: -6px;
}
.timetable li:not(:last-child)::before {
  content: "";
  grid-area: 1 / 2 / 3;
  justify-self: center;
  width: 3px;
  margin: 12px 0 -12px;
  background: var(--bright);
}
.timetable .clock {
  grid-area: 1 / 1 / 3;
  padding-top: 2px;
  font-variant-numeric: tabular-nums;
  overflow-wrap: normal;
}
.timetable .marker {
  z-index: 1;
  grid-area: 1 / 2;
}
.place {
  grid-area: 1 / 3;
  padding-top: 2px;
}
.place small,
.take small,
.scan small {
  display: block;
}
.go {
  display: grid;
  grid-area: 1 / 4;
  place-items: center;
  height: 44px;
  border: 4px solid transparent;
  border-radius: 50%;
  background: var(--tint) padding-box;
}
.leg {
  grid-area: 2 / 3 / 3 / 5;
  justify-self: start;
  margin: 6px 0 12px;
  padding: 1px 10px;
  border-radius: 99px;
  background: var(--field);
  font-size: 0.8125rem;
}
[aria-current] .marker {
  box-shadow: 0 0 0 3px var(--bright);
}
[aria-current] .clock,
[aria-current] .place b {
  color: var(--deep);
}

/* The other cards */
.notes p {
  overflow: hidden;
  white-space: pre-wrap;
}
.curviness {
  display: flex;
  gap: 8px;
  align-items: baseline;
}
.bars {
  display: flex;
  gap: 2px;
  align-items: baseline;
  width: 20px;
}
.bars i {
  flex: 1;
  height: 16px;
  border-radius: 2px;
  background: var(--border);
}
.bars i:nth-child(1) {
  height: 7px;
}
.bars i:nth-child(2) {
  height: 10px;
}
.bars i:nth-child(3) {
  height: 13px;
}
.bars .on {
  background: var(--primary);
}
.road li {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  font-size: 0.9375rem;
}
.road .icon {
  color: var(--caution);
}
.road .clear .icon {
  color: var(--success);
}
.road .closed,
.road .closed .icon {
  color: var(--dangerText);
  font-weight: 600;
}
.key {
  align-items: center;
}
.key i {
  width: 20px;
  height: 12px;
  padding: 2px 0;
  border-block: 2px solid var(--caution);
  background: var(--primary) content-box;
}
.take {
  padding-bottom: 6px;
}
.take h2 {
  margin-bottom: 0;
}
.take a,
.take button {
  display: flex;
  gap: 14px;
  align-items: center;
  width: 100%;
  padding: 10px 0;
  color: var(--text);
  text-align: left;
  text-decoration: none;
}
.take a + * {
  border-top: 1px solid var(--field);
}
.take .icon {
  color: var(--primary);
}
.take > :hover b {
  text-decoration: underline;
}
.scan {
  display: none;
  gap: 8px;
  align-items: center;
  padding: 6px;
}
.qr {
  flex: none;
  width: 124px;
  stroke: #000;
  shape-rendering: crispEdges;
}

@media screen {
  .map:has(.live) picture {
    display: none;
  }
}

@media screen and (min-width: 900px) {
  .ride {
    grid-template-columns: minmax(0, 1fr) minmax(0, 440px);
    grid-template-rows: auto auto 1fr;
    gap: 12px 20px;
    max-width: 1080px;
  }
  header {
    grid-column: 1 / 3;
    padding: 24px 0 8px;
  }
  .ride h1 {
    font-size: 1.875rem;
  }
  .map {
    position: sticky;
    top: 16px;
    grid-area: 2 / 1 / 4;
    align-self: start;
  }
  .summary,
  .details {
    grid-column: 2;
  }
  .live {
    height: auto;
    aspect-ratio: 620 / 580;
  }
  .scan {
    display: flex;
  }
}
