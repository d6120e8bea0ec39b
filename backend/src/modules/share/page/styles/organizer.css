.organizer header {
  padding-block: 24px 8px;
}
h1 {
  font-size: 1.625rem;
}
.rides {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.listed {
  position: relative;
  display: grid;
  grid-template-columns: 52px minmax(0, 1fr);
  gap: 10px 14px;
  align-items: start;
}
.listed:hover {
  border-color: var(--bright);
}
.tile {
  padding: 6px 0 4px;
  border-radius: 10px;
  background: linear-gradient(var(--primary), var(--deep));
  color: var(--ground);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
  text-transform: uppercase;
}
.tile b {
  display: block;
  font-size: 1.5rem;
  line-height: 1.15;
}
.canceled .tile {
  background: var(--muted);
}
.listed h2 {
  margin: 0;
  line-height: 1.25;
}
.listed a {
  text-decoration: none;
}
.canceled a {
  color: var(--slate);
}
/* The whole card is the link. */
.listed a::after {
  content: "";
  position: absolute;
  inset: 0;
}
.listed .icon {
  display: none;
}
.listed :is(.when, .meet) {
  margin-top: 2px;
  font-size: 0.9375rem;
  font-weight: 600;
}
.listed .meet {
  margin: 0;
}
.facts,
.later {
  color: var(--muted);
  font-size: 0.875rem;
}
.later {
  margin-top: 12px;
  text-align: center;
}
.listed .badges {
  margin: 6px 0 0;
}
.listed .notice {
  grid-column: 1 / -1;
  font-weight: 600;
  text-wrap: pretty;
  padding: 6px 12px;
}
.listed:not(.canceled) .notice {
  background: var(--cautionTint);
  color: var(--cautionText);
}
.empty {
  display: grid;
  gap: 4px;
  justify-items: center;
  padding-block: 36px;
  text-align: center;
}
.empty .icon {
  width: 36px;
  height: 36px;
  color: var(--primary);
}
.feed {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
.feed h2 {
  margin: 0;
}
.feed p {
  font-size: 0.9375rem;
}
.address {
  display: block;
  padding-top: 4px;
  font-size: 0.875rem;
  font-weight: 600;
  -webkit-user-select: all;
  user-select: all;
}

/* On a small phone only the title and the day stand beside the tile. */
@media screen and (max-width: 23.4em) {
  .listed {
    gap: 0 10px;
  }
  .listed > div {
    display: contents;
  }
  .tile {
    grid-row: span 2;
    margin-bottom: 6px;
  }
  .listed .when {
    margin-bottom: 4px;
    font-size: 0.875rem;
  }
  .listed :is(.meet, .where, .facts, .badges) {
    grid-column: 1 / -1;
  }
  .listed .notice {
    margin-top: 8px;
  }
}

@media print {
  .organizer header {
    padding: 8mm 32mm 0 0;
  }
  .listed {
    padding-top: 3mm;
    border-top: 1px solid var(--border);
  }
  .feed {
    display: none;
  }
}
