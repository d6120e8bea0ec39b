.tools {
  display: flex;
  justify-content: space-between;
  margin-bottom: -24px;
}
.tools > * {
  display: flex;
  gap: 6px;
  align-items: center;
  min-height: 48px;
  color: var(--deep);
  font-weight: 600;
  text-decoration: none;
}
/* A rider may have no signal all day, and it must not cover their next turn. */
.roadbook .stale:not(:empty) {
  position: static;
}
.cautions li {
  display: flex;
  gap: 8px;
  margin-bottom: 4px;
}
.cautions .icon {
  color: var(--caution);
}
h2 {
  margin-bottom: 0;
}
.legend {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 0.875rem;
}

/* Sizes are in ems, so that paper needs only another type size. */
.turns {
  color: #000;
  font-size: clamp(1.125rem, 5.5vw, 1.625rem);
  line-height: 1.15;
}
.turns li {
  display: grid;
  grid-template-columns: 3em 2.5em minmax(0, 1fr);
  column-gap: 0.35em;
  align-items: center;
  padding: 0.4em 0.25em 0.4em 0;
  border-top: 1px solid var(--muted);
}
.turns b {
  font-weight: 700;
}
.turns small {
  display: block;
  color: var(--slate);
  font-size: 0.75em;
}
.trip {
  display: grid;
  justify-content: end;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.trip small {
  font-size: 0.68em;
}
.turns .total {
  float: right;
  margin: 0.25em 0 0 0.4em;
  color: var(--muted);
  font-size: 0.67em;
}
.turns .icon {
  justify-self: center;
  width: 1.9em;
  height: 1.9em;
  stroke-width: 2.6;
}
.turns .marker {
  width: 1.7em;
  height: 1.7em;
  margin: auto;
  border: 0;
  font-size: 0.9em;
  line-height: 1.7;
}
.turns .stop {
  border-top: 2px solid;
  background: var(--tint);
}
.turn .name {
  font-size: 0.85em;
}
.departure {
  display: block;
  margin-top: 0.2em;
  font-size: 0.85em;
}
.hazard {
  background: var(--cautionTint);
}
.hazard .icon {
  height: 1.5em;
  stroke-width: 2.2;
}
.hazard span:last-child b {
  font-size: 0.85em;
}

/* A junction. Width and not colour tells its roads apart, for printers with only black. */
.sketch-parts {
  position: absolute;
  width: 0;
  height: 0;
}
.sketch {
  width: 100%;
  fill: none;
  stroke: #555;
  stroke-width: 2;
  stroke-linejoin: round;
}
.sketch .major {
  stroke: #777;
  stroke-width: 3.5;
}
.sketch .minor {
  stroke-width: 1.5;
  stroke-dasharray: 2;
}
.sketch .course {
  stroke: #000;
  stroke-width: 4.5;
  marker-end: url(#arrowhead);
}

@media print {
  html {
    font-size: 10pt;
  }
  .tools,
  .upcoming .status {
    display: none;
  }
  header {
    min-height: 0;
    padding-right: 26mm;
  }
  .qr {
    top: -2mm;
    width: 27mm;
  }
  h2,
  .legend {
    display: inline;
    margin-right: 0.5em;
  }
  .legend {
    color: var(--text);
    font-size: 1rem;
  }
  .turns {
    columns: 2;
    column-gap: 5mm;
    margin-top: 1.5mm;
    font-size: 15pt;
    line-height: 1.08;
  }
  .turns li {
    grid-template-columns: 2.7em 2.3em minmax(0, 1fr);
    padding-block: 0.12em;
  }
}
