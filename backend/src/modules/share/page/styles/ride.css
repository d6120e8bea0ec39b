.summary,
.details {
  display: contents;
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

/* What to do next */
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions .button {
  flex: 1 1 auto;
  padding-inline: 10px;
  font-size: 0.9375rem;
}
[data-part="main"] span {
  display: -webkit-box;
  overflow: hidden;
  line-height: 1.2;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.button small {
  color: inherit;
  font-size: 0.8125rem;
  font-weight: 400;
}
.join {
  flex-direction: column;
  gap: 0;
  padding-block: 4px;
  line-height: 1.25;
}
.join[data-role="going"] {
  background: var(--success);
}
.open-app {
  display: block;
  padding: 12px;
  font-size: 0.9375rem;
}
.notes p {
  overflow: hidden;
  white-space: pre-wrap;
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
  grid-area: 1 / 2 / 4;
  justify-self: center;
  width: 3px;
  margin: 12px 0 -12px;
  background: var(--bright);
}
.clock {
  grid-area: 1 / 1 / 4;
  padding-top: 2px;
  font-variant-numeric: tabular-nums;
  overflow-wrap: normal;
}
.timetable .marker {
  z-index: 1;
  grid-area: 1 / 2 / 3;
}
.place {
  grid-area: 2 / 3 / 3 / 5;
  padding-top: 2px;
}
/* Room for the button, so that the words can run on below it. */
.place::before {
  content: "";
  float: right;
  width: 48px;
  height: 40px;
}
.place small {
  display: block;
  text-wrap: pretty;
}
.go {
  display: grid;
  grid-area: 1 / 4 / 3;
  place-items: center;
  height: 44px;
  border: 4px solid transparent;
  border-radius: 50%;
  background: var(--tint) padding-box;
}
.leg {
  grid-area: 3 / 3 / 4 / 5;
  justify-self: start;
  max-width: 100%;
  margin: 6px 0 12px;
  padding: 2px 10px;
  border-radius: 11px;
  background: var(--field);
  font-size: 0.8125rem;
}
.leg b {
  display: inline-block;
  color: var(--slate);
}
[aria-current] .marker {
  box-shadow: 0 0 0 3px var(--bright);
}
[aria-current] .clock,
[aria-current] .place b {
  color: var(--deep);
}
/* On a small phone the time goes above the name, which needs the width. */
@media screen and (max-width: 23.4em) {
  .timetable li {
    grid-template-columns: 0 26px minmax(0, 1fr) 44px;
    margin-left: -12px;
    margin-right: -12px;
  }
  .clock {
    grid-area: 1 / 3;
  }
  .place {
    padding: 0 8px 0 0;
  }
  .leg {
    max-width: calc(100% - 12px);
  }
  .place::before {
    width: 36px;
    height: 18px;
  }
}

/* The road */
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

/* The chooser */
.chooser {
  padding-bottom: 4px;
}
.chooser h2 {
  margin-bottom: 2px;
}
details + details {
  border-top: 1px solid var(--field);
}
summary {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 48px;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: "";
  flex: none;
  width: 9px;
  height: 9px;
  margin: -4px 4px 0 auto;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] summary::after {
  margin-top: 4px;
  rotate: 225deg;
}
summary .icon {
  color: var(--primary);
}
details p {
  margin-bottom: 12px;
  font-size: 0.9375rem;
}
.links {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.links .button:has(small) {
  flex-wrap: wrap;
  gap: 0 8px;
  justify-content: space-between;
  text-align: left;
}
.links small {
  min-width: 0;
}

@media screen and (max-width: 899px) and (min-height: 480px) {
  [data-part="main"] {
    position: fixed;
    inset: auto 0 0;
    z-index: 4;
    padding: 8px max(4%, 50% - 310px);
    border-top: 1px solid var(--border);
    background: var(--ground);
  }
  html {
    scroll-padding-bottom: 72px;
  }
  footer {
    padding-bottom: 84px;
  }
}

@media screen and (min-width: 900px) {
  .ride:not(.erased) {
    grid-template-columns: minmax(0, 1fr) minmax(0, 440px);
    grid-template-rows: auto auto auto 1fr;
    gap: 0 20px;
    max-width: 1080px;
  }
  .ride:not(.erased) > [data-part="heading"] {
    grid-area: 2 / 1 / 3 / 3;
    padding: 10px 0 20px;
  }
  .ride h1 {
    font-size: 1.875rem;
  }
  [data-part="map"] {
    position: sticky;
    top: 16px;
    grid-area: 3 / 1 / 5;
    align-self: start;
  }
  .ride:not(.erased) :is(.summary, .details) {
    display: grid;
    grid-area: 3 / 2;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    align-content: start;
  }
  .ride:not(.erased) .details {
    grid-row: 4;
    margin-top: 12px;
  }
  .live {
    height: auto;
    aspect-ratio: 620 / 580;
  }
}
