import { html } from './html';

/** Paper is always light, and has no filled areas because most printers omit backgrounds. */
export const PRINT_STYLES = html`<style>
  @page {
    margin: 16mm 14mm;
  }
  body {
    margin: 0;
    color: #19283f;
    font:
      10pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
  }
  header {
    border-bottom: 1.5pt solid #a98d3c;
    margin-bottom: 8pt;
    padding-bottom: 8pt;
  }
  h1 {
    font-size: 20pt;
    margin: 2pt 0;
    overflow-wrap: anywhere;
  }
  p {
    margin: 0;
  }
  .overline,
  .section th {
    color: #7d6420;
    font-size: 8.5pt;
    font-weight: 700;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
  .overline {
    display: flex;
    gap: 12pt;
    justify-content: space-between;
  }
  table {
    border-collapse: collapse;
    width: 100%;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 10pt 4pt 0;
    text-align: left;
    vertical-align: top;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  thead th {
    border-bottom: 0.75pt solid #19283f;
    color: #5a6473;
    font-size: 8.5pt;
    vertical-align: bottom;
  }
  td {
    border-bottom: 0.5pt solid #e4dfca;
  }
  .section {
    break-after: avoid;
  }
  .section th {
    padding-top: 12pt;
  }
  .section th,
  .text,
  .title {
    overflow-wrap: anywhere;
  }
  .text {
    min-width: 48pt;
  }
  .title {
    font-weight: 600;
    min-width: 110pt;
    width: 32%;
  }
  .number {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
  td.number,
  td.date {
    white-space: nowrap;
  }
  .detail {
    color: #5a6473;
    font-size: 8.5pt;
    font-weight: 400;
  }
  .image,
  .checkbox {
    width: 1%;
  }
  img {
    border-radius: 3pt;
    display: block;
    height: 34pt;
    object-fit: cover;
    width: 34pt;
  }
  td.checkbox::before {
    border: 0.75pt solid #19283f;
    border-radius: 2pt;
    content: '';
    display: block;
    height: 9pt;
    margin-top: 1pt;
    width: 9pt;
  }
  .totals td {
    border-bottom: 0;
    border-top: 0.75pt solid #19283f;
    font-weight: 700;
  }
  .note {
    color: #5a6473;
    margin-top: 10pt;
  }
</style>`;
