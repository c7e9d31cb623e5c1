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

/** Refuses an oversized workbook before it is parsed. Gives the most digits that it pads a number to with zeros. */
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
  let paddedDigits = 0;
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
    paddedDigits = Math.max(
      paddedDigits,
      ...(xml.match(/(?<=formatCode=")0{2,10}(?=")/g) ?? []).map(
        zeros => zeros.length,
      ),
    );
  }
  return paddedDigits;
}

export async function readXlsx(bytes: Buffer) {
  try {
    const paddedDigits = await inspect(bytes);
    const sheets = await readExcelFile(bytes);
    return {
      paddedDigits,
      sheets: sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data as unknown[][],
      })),
    };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('rosterUnreadable');
  }
}
