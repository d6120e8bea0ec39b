/* The ride on one sheet: the size of type and the layout are printFit.js's choice. */
@media print {
  html:has(.print-9) {
    font-size: 9pt;
  }
  html:has(.print-10) {
    font-size: 10pt;
  }
  html:has(.print-11) {
    font-size: 11pt;
  }
  html:has(.print-12) {
    font-size: 12pt;
  }
  html:has(.print-13) {
    font-size: 13pt;
  }
  html:has(.print-14) {
    font-size: 14pt;
  }
  html:has(.print-15) {
    font-size: 15pt;
  }
  html:has(.print-16) {
    font-size: 16pt;
  }
  html:has(.print-17) {
    font-size: 17pt;
  }
  [data-part="main"],
  .actions,
  .chooser,
  .go,
  .place::before,
  .explore,
  .live,
  .open-app {
    display: none;
  }
  .leg b {
    display: inline;
  }
  /* The cards run down one column and on into the next, so neither is left short. */
  .ride {
    columns: 2;
    column-gap: 6mm;
    orphans: 1;
    widows: 1;
  }
  .stale,
  [data-part="heading"],
  .summary {
    display: block;
    column-span: all;
  }
  .map,
  .print-whole .card {
    break-inside: avoid;
  }
  .ride .details .card {
    padding: 0 0 0.5rem;
  }
  .notes p {
    overflow: visible;
  }
  .figures {
    margin-bottom: 2mm;
    padding: 1mm 0;
    border-block: 1px solid var(--slate);
    font-size: 0.9375rem;
  }
  .figures b {
    font-size: 1.4rem;
  }
  .map {
    padding: 0 0 0.5rem;
  }
  .ride :is(.timetable, .road) small {
    font-size: 0.9rem;
  }
  .road li {
    margin-top: 0.2rem;
    font-size: 1rem;
  }
  .road .icon {
    height: 1.2rem;
  }
  .timetable li {
    grid-template-columns: 3.2rem 26px minmax(0, 1fr);
    column-gap: 0.3rem;
    margin: 0;
  }
  .timetable li:not(:last-child)::before {
    margin-bottom: 0;
  }
  .place {
    grid-area: 2 / 3;
  }
  .place b,
  .place .street {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .place .street,
  .print-tight .place b {
    -webkit-line-clamp: 1;
  }
  .print-tight .place .street {
    display: none;
  }
  .leg {
    grid-area: 3 / 3;
    margin: 0 0 0.3rem;
    padding: 0;
    background: none;
  }
  .print-tight .notes p {
    white-space: normal;
  }
}
