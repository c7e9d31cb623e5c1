import { memoize } from 'es-toolkit';
import type { Language } from '../../../domain/common/fields';
import { serverWords } from '../i18n/words';

/** A report's words in a language. Each is looked up once, since a sheet has thousands of cells. */
export const reportWords = (language: Language) =>
  memoize((key: string) => serverWords(language).t(`report.${key}`));

interface Table {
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
      columns: headings.map(() => ({ width: 18 })),
      data: [
        headings.map(value => ({ value, fontWeight: 'bold' as const })),
        ...rows,
      ],
    })),
  ).toBuffer();
  return { name: `${name}.xlsx`, base64: bytes.toString('base64') };
}
