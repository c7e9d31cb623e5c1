export interface Table {
  name: string;
  headings: string[];
  rows: (string | number | null)[][];
}

/** An .xlsx file. Text goes into text cells, so a name such as `=1+1` is never a formula. */
export async function workbook(name: string, tables: Table[]) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const bytes = await writeExcelFile(
    tables.map(({ name: sheet, headings, rows }) => ({
      sheet,
      stickyRowsCount: 1,
      columns: headings.map(heading => ({
        width: /^\d+$/.test(heading) ? 6 : 18,
      })),
      data: [
        headings.map(value => ({ value, fontWeight: 'bold' as const })),
        ...rows,
      ],
    })),
  ).toBuffer();
  return { name: `${name}.xlsx`, base64: bytes.toString('base64') };
}
