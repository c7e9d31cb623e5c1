import { compact, groupBy, isEqual, uniqBy } from 'es-toolkit';
import {
  MAX_PARENTS,
  MAX_ROSTER_MB,
  MAX_ROSTER_ROWS,
  type ImportRow,
} from '../../../domain/branch/roster';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import { extensionOf, MEGABYTE } from '../../../domain/media/attachments';
import {
  cellText,
  columnsIn,
  headingRowIn,
  unclearContact,
  withGroups,
  type Field,
} from './headings';
import { readCsv } from './read-csv';
import { readRow } from './read-row';
import { readXlsx } from './read-xlsx';

type ReadRow = Omit<ImportRow, 'verdict'> & { refusal?: Refusal };

/** A file's students, each with its entry or what is wrong with it. It looks at nothing but the file. */
export async function readRoster({
  fileName,
  base64,
  language,
}: CheckedInput<'previewRoster'>) {
  refuseUnless(
    Buffer.byteLength(base64, 'base64') <= MAX_ROSTER_MB * MEGABYTE,
    'fileTooLarge',
    { limit: MAX_ROSTER_MB },
  );
  const extension = extensionOf(fileName);
  refuseUnless(['xlsx', 'csv', 'tsv', 'txt'].includes(extension), 'rosterType');
  const { sheets, paddedDigits } = await (
    extension === 'xlsx' ? readXlsx : readCsv
  )(Buffer.from(base64, 'base64'));

  const [sheet, second] = sheets.filter(({ rows }) => headingRowIn(rows) >= 0);
  refuseUnless(sheet, 'rosterHeadings');
  refuseUnless(!second, 'rosterTwoSheets', {
    first: sheet.name,
    second: second?.name,
  });
  const start = headingRowIn(sheet.rows);
  const headings = sheet.rows[start]!;
  const columns = columnsIn(withGroups(headings, sheet.rows[start - 1]));
  const unclear = unclearContact(columns);
  refuseUnless(!unclear, 'rosterWhoseContact', { column: unclear?.heading });
  const twins = Object.values(
    groupBy(columns, ({ parent, field }) => parent + field),
  ).find(same => same.length > 1);
  refuseUnless(!twins, 'rosterTwoColumns', {
    first: twins?.[0]?.heading,
    second: twins?.[1]?.heading,
  });
  refuseUnless(
    uniqBy(columns, ({ parent }) => parent).length <= MAX_PARENTS + 1,
    'rosterParents',
    { limit: MAX_PARENTS },
  );

  // A list printed on several pages repeats its headings.
  const filled = [...sheet.rows.entries()].filter(
    ([index, cells]) =>
      index > start &&
      columns.some(column => cellText(cells[column.index])) &&
      !isEqual(cells, headings),
  );
  refuseUnless(filled.length <= MAX_ROSTER_ROWS, 'rosterRows', {
    limit: MAX_ROSTER_ROWS,
  });

  const own = (field: Field) =>
    columns.find(column => !column.parent && column.field === field)!;
  const firstRows = new Map<string, number>();
  const rows = filled.map(([index, cells]): ReadRow => {
    const about = {
      row: index + 1,
      name: cellText(cells[own('name').index]).slice(0, 60),
    };
    try {
      const entry = readRow(cells, { columns, paddedDigits, language });
      for (const field of (['badge', 'seat'] as const).filter(
        one => entry[one],
      )) {
        const key = `${field} ${entry[field]}`;
        refuseUnless(!firstRows.has(key), 'cellRepeated', {
          column: own(field).heading,
          value: entry[field]!,
          row: firstRows.get(key),
        });
        firstRows.set(key, about.row);
      }
      return { ...about, entry };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return { ...about, entry: null, refusal: error };
    }
  });
  const unused = headings.filter(
    (_, index) => !columns.some(column => column.index === index),
  );
  return {
    rows,
    unusedColumns: compact(
      unused.slice(0, 50).map(cell => cellText(cell).slice(0, 60)),
    ),
  };
}
