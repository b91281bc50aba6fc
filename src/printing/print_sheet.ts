import { html, type Html } from './html';
import { PRINT_STYLES } from './print_styles';

export interface PrintColumn {
  label: string;
  /** An `image` cell holds a URL. A `checkbox` cell is an empty box to tick on paper. */
  type: 'title' | 'text' | 'number' | 'date' | 'image' | 'checkbox';
}

/** `detail` is a second line in smaller type. */
export type PrintCell = string | { text: string; detail: string };

export interface PrintSection {
  heading?: string;
  rows: PrintCell[][];
}

export interface PrintSheet {
  collectionName: string;
  title: string;
  summary: string;
  /** The print date, already formatted for the user's locale. */
  date: string;
  columns: PrintColumn[];
  sections: PrintSection[];
  /** One cell for each column. */
  totals?: string[];
  note?: string;
}

function renderCellContent(column: PrintColumn, cell: PrintCell): Html | string {
  if (typeof cell !== 'string')
    return html`${cell.text}
      <p class="detail">${cell.detail}</p>`;
  return column.type === 'image' && cell !== '' ? html`<img src="${cell}" alt="" />` : cell;
}

function renderCells(columns: PrintColumn[], cells: PrintCell[]): Html[] {
  return columns.map(
    (column, index) =>
      html`<td class="${column.type}">${renderCellContent(column, cells[index] ?? '')}</td>`,
  );
}

function renderSection(columns: PrintColumn[], { heading, rows }: PrintSection): Html {
  const headingRow = html`<tr class="section">
    <th colspan="${columns.length}">${heading}</th>
  </tr>`;
  const itemRows = rows.map(
    (cells) =>
      html`<tr>
        ${renderCells(columns, cells)}
      </tr>`,
  );
  return html`${heading ? headingRow : null}${itemRows}`;
}

/** Builds the HTML document that the printer service takes. All text in `sheet` is escaped. */
export function buildPrintSheet(sheet: PrintSheet): string {
  const { columns, totals, note } = sheet;
  const headerCells = columns.map(({ type, label }) => html`<th class="${type}">${label}</th>`);
  const totalsRow =
    totals &&
    html`<tr class="totals">
      ${renderCells(columns, totals)}
    </tr>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${sheet.collectionName}: ${sheet.title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>
          <p class="overline"><span>${sheet.collectionName}</span><span>${sheet.date}</span></p>
          <h1>${sheet.title}</h1>
          <p>${sheet.summary}</p>
        </header>
        <table>
          <thead>
            <tr>
              ${headerCells}
            </tr>
          </thead>
          <tbody>
            ${sheet.sections.map((section) => renderSection(columns, section))} ${totalsRow}
          </tbody>
        </table>
        ${note ? html`<p class="note">${note}</p>` : null}
      </body>
    </html>`.markup;
}
