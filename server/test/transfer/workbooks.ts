import ExcelJS from 'exceljs';

/** An XLSX file with one sheet per entry. `numberFormat` applies to each sheet's second column. */
export async function createWorkbook(
  rowsBySheet: Record<string, ExcelJS.CellValue[][]>,
  numberFormat?: string,
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    const sheet = workbook.addWorksheet(name);
    sheet.addRows(rows);
    if (numberFormat) sheet.getColumn(2).numFmt = numberFormat;
  }
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
