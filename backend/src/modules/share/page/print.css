/* One sheet of A4 or Letter, to read through a tank bag's window. */
@page {
  margin: 10mm;
}
@media print {
  html {
    font-size: 10.5pt;
    print-color-adjust: exact;
  }
  body::before,
  .actions,
  .take,
  .go,
  .explore,
  .live,
  .open-app {
    display: none;
  }
  main,
  footer {
    width: auto;
    max-width: none;
  }
  .ride {
    position: relative;
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    grid-template-rows: auto auto auto 1fr auto;
    gap: 0 5mm;
  }
  .print-large {
    zoom: 1.15;
  }
  .print-small {
    zoom: 0.87;
  }
  .print-tiny {
    zoom: 0.75;
  }
  .print-run-on .place b {
    -webkit-line-clamp: 1;
  }
  .details {
    display: contents;
  }
  .card {
    padding: 3mm 0 0;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  header {
    grid-area: 1 / 1 / 2 / 3;
    min-height: 36mm;
    padding: 0 35mm 2mm 0;
    text-align: left;
  }
  h1 {
    font-size: 1.7rem;
  }
  h2 {
    margin-bottom: 1mm;
  }
  .scan {
    position: absolute;
    top: 0;
    right: 0;
    display: block;
    width: 32mm;
    padding: 0;
    font-size: 7.5pt;
    line-height: 1.2;
    text-align: center;
  }
  .scan small {
    display: none;
  }
  .qr {
    display: block;
    width: 30mm;
    margin: 0 auto;
  }
  .summary {
    grid-area: 2 / 1 / 3 / 3;
    gap: 1.5mm;
  }
  .notice {
    padding: 1mm 3mm;
    border-radius: 2mm;
  }
  .notice p + p {
    margin: 0;
  }
  .figures {
    padding: 1mm 0;
    border-block: 1px solid var(--slate);
  }
  .figures b {
    font-size: 1.4rem;
  }
  .map {
    grid-area: 3 / 1;
  }
  .road {
    grid-area: 4 / 1;
  }
  .road li {
    margin-top: 0.5mm;
    line-height: 1.25;
  }
  .road .icon {
    height: 16px;
  }
  .timetable {
    grid-area: 3 / 2 / 5;
  }
  .timetable li {
    grid-template-columns: 3.6rem 26px minmax(0, 1fr);
    margin: 0;
    font-size: 1.15rem;
    line-height: 1.2;
  }
  .place b {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .leg {
    grid-area: 2 / 3;
    margin: 0 0 2mm;
    padding: 0;
    background: none;
    font-size: 0.875rem;
  }
  .notes {
    grid-area: 5 / 1 / 6 / 3;
  }
  .print-run-on .notes p {
    white-space: normal;
  }
  footer {
    padding: 2mm 0 0;
  }
}
