import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { refuseUnless } from '../../../domain/common/refusal';
import { headingRowIn, HEADINGS_WITHIN } from './headings';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR'];

/** The rows under whichever delimiter shows the headings. A title above them would mislead a guess from the first lines. */
export function readCsv(bytes: Buffer) {
  const text = iconv
    .decode(
      bytes,
      analyse(bytes.subarray(0, 100_000)).find(({ name }) =>
        ENCODINGS.includes(name),
      )?.name ?? 'UTF-8',
    )
    .replace(/\r\n?/g, '\n');
  const delimiter = [',', ';', '\t'].find(
    one =>
      headingRowIn(
        Papa.parse<string[]>(text, { delimiter: one, preview: HEADINGS_WITHIN })
          .data,
      ) >= 0,
  );
  refuseUnless(delimiter, 'rosterHeadings');
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text.trimEnd(), { delimiter });
  refuseUnless(!error, 'rosterQuote', { row: (error?.row ?? 0) + 1 });
  return { paddedDigits: 0, sheets: [{ name: '', rows: data }] };
}
