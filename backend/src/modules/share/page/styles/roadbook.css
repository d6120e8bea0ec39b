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
  font-size: clamp(1.25rem, 6vw, 1.625rem);
  line-height: 1.2;
}
.turns li {
  display: grid;
  grid-template-columns: 2.7em 1.9em minmax(0, 1fr);
  column-gap: 0.35em;
  align-items: center;
  padding: 0.45em 0.25em;
  border-top: 1px solid var(--muted);
}
.turns b {
  font-weight: 700;
}
.turns small {
  display: block;
  color: var(--slate);
  font-size: 0.78em;
  text-wrap: pretty;
}
.trip {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.sign .icon {
  display: block;
  width: 1.9em;
  height: 1.9em;
  stroke-width: 2.6;
}
.sign .marker {
  display: block;
  width: 1.7em;
  height: 1.7em;
  margin: auto;
  border: 0;
  font-size: 0.9em;
  line-height: 1.7;
}
.leg b {
  display: inline-block;
}
.stop {
  background: var(--tint);
}

@media print {
  html {
    font-size: 11pt;
  }
  .tools {
    display: none;
  }
  .legend {
    color: var(--text);
    font-size: 1rem;
    break-after: avoid;
  }
  .turns {
    columns: 2;
    column-gap: 6mm;
    font-size: 15pt;
  }
  .turns li {
    padding-block: 0.25em;
  }
}
