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
.actions + .in-app {
  margin-top: 8px;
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
