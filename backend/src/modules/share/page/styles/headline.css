/* Whether, when and where */
main,
.upcoming {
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
header p {
  text-wrap: balance;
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
}
.when,
.meet {
  color: var(--slate);
  font-size: clamp(1rem, 4.8vw, 1.125rem);
  font-weight: 700;
}
.host,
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
.notice a {
  color: inherit;
}
.state small {
  display: block;
  color: inherit;
}
.in-app {
  background: var(--field);
  color: var(--slate);
  font-size: 0.875rem;
}
.news {
  padding: 8px 0;
  overflow: hidden;
  background: var(--cautionTint);
  color: var(--cautionText);
}
.news li {
  padding: 3px 14px;
}
.news small {
  margin-left: 2px;
  white-space: nowrap;
}
.news-message b {
  color: var(--slate);
}
.canceled h1 {
  color: var(--slate);
}
.canceled time,
.canceled .meet span {
  text-decoration: line-through;
}

/* A cancel's badge is a bar that stays in view, however far the reader scrolls. */
@media screen {
  main.canceled {
    padding-top: 36px;
  }
  main.canceled .status {
    position: fixed;
    inset: 0 0 auto;
    z-index: 6;
    padding: 0;
    border-radius: 0;
    font-size: 1.0625rem;
    line-height: 40px;
    text-align: center;
  }
  main.canceled :is(.stale, [data-part="map"]) {
    top: 48px;
  }
  html:has(main.canceled) {
    scroll-padding-top: 48px;
  }
}

/* When the server can't be reached */
.stale {
  position: sticky;
  top: 8px;
  z-index: 5;
  grid-column: 1 / -1;
  margin-top: 8px;
  padding: 6px 12px;
  border-radius: 12px;
  background: var(--slate);
  color: var(--ground);
  font-size: 0.875rem;
  line-height: 1.25;
}
.stale:empty {
  position: absolute;
  padding: 0;
}
.upcoming .stale:not(:empty) ~ * .status {
  background: var(--muted);
}

/* Shared by the timetable, the maps and the roadbook */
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

/* The link, for a desk or for paper */
.scan {
  display: flex;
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

.scan span {
  min-width: 0;
}
.scan small {
  display: block;
}
@media screen and (max-width: 899px) {
  [data-part="scan"] {
    display: none;
  }
}
