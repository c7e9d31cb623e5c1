import { sumBy } from 'es-toolkit';
import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import readExcelFile from 'read-excel-file/node';
import { fromBuffer, type Entry, type Options, type ZipFile } from 'yauzl';
import {
  MAX_ROSTER_ROWS,
  MAX_UNPACKED_MB,
} from '../../../domain/branch/roster';
import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import { MEGABYTE } from '../../../domain/media/attachments';

/** Rows that may stand above and between the students, such as a title or empty ones. */
const SPARE_ROWS = 6000;

/** Refuses an oversized workbook before it is parsed. Says whether it shows some numbers padded with zeros. */
async function inspect(bytes: Buffer) {
  const zip = await promisify<Buffer, Options, ZipFile>(fromBuffer)(bytes, {
    lazyEntries: true,
  });
  const entries: Entry[] = [];
  const found = on(zip, 'entry');
  while (entries.length < zip.entryCount) {
    zip.readEntry();
    entries.push((await found.next()).value[0]);
  }
  refuseUnless(
    sumBy(entries, entry => entry.uncompressedSize) <=
      MAX_UNPACKED_MB * MEGABYTE,
    'rosterUnpacked',
    { limit: MAX_UNPACKED_MB },
  );
  let padsNumbers = false;
  for (const entry of entries) {
    // yauzl fails on a part that is larger than it said.
    const xml = await text(
      await promisify<Entry, Readable>(zip.openReadStream).call(zip, entry),
    );
    const lastFilled = xml.lastIndexOf(
      '<row ',
      Math.max(xml.lastIndexOf('</v>'), xml.lastIndexOf('</is>')),
    );
    const [, rows = 0] =
      /^<row [^>]*?\br="(\d+)"/.exec(xml.slice(lastFilled, lastFilled + 200)) ??
      [];
    refuseUnless(Number(rows) <= MAX_ROSTER_ROWS + SPARE_ROWS, 'rosterRows', {
      limit: MAX_ROSTER_ROWS,
    });
    padsNumbers ||= /formatCode="0{2,10}"/.test(xml);
  }
  return padsNumbers;
}

export async function readXlsx(bytes: Buffer) {
  try {
    const padsNumbers = await inspect(bytes);
    const sheets = await readExcelFile(bytes);
    return {
      padsNumbers,
      sheets: sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data as unknown[][],
      })),
    };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('rosterUnreadable');
  }
}
