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
