import { range } from 'es-toolkit';
import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';

export const xlsxOf = rows => writeExcelFile(rows).toBuffer();

export const sheetsIn = async bytes =>
  (await readExcelFile(bytes)).map(({ data }) => data);

export const rosterOf = (count, mailbox = 'parent') => [
  ['Name', 'Badge', 'Seat', 'Parent e-mail'],
  ...range(count).map(index => [
    `Student ${index}`,
    String(index).padStart(4, '0'),
    `S-${index}`,
    `${mailbox}${index}@example.com`,
  ]),
];

export const previewFile = (branch, fileName, bytes) =>
  branch.call(branch.manager, 'previewRoster', {
    fileName,
    base64: Buffer.from(bytes).toString('base64'),
    language: 'en',
  });
