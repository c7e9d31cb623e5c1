import { range } from 'es-toolkit';
import iconv from 'iconv-lite';
import { MEGABYTE } from '../../domain/media/attachments';
import { openBranch, storedWhere } from '../support/branch';
import { verdictOf, withOwnDatabase } from '../support/database';
import { captureLogs } from '../support/logs';
import { holdWebhooks } from '../support/payments';
import {
  previewFile,
  rosterOf,
  sheetsIn,
  xlsxOf,
} from '../support/spreadsheets';
import { withStandIns } from '../support/stand-ins';
import { MONDAY, seoul, TUESDAY } from '../support/times';

withOwnDatabase();
const desk = withStandIns();

let branch;
beforeEach(async () => {
  branch = await openBranch({ now: seoul('12:00'), providers: desk.providers });
});

const preview = (name, bytes) => previewFile(branch, name, bytes);
const entriesIn = async (...file) =>
  (await preview(...file)).rows.map(({ entry }) => entry);
const importFile = async text =>
  branch.call(branch.manager, 'importRoster', {
    entries: await entriesIn('a.csv', text),
  });

const CLEAN =
  'name,badge,seat,phone,parent name,parent phone\n김똠방,0012,A-01,010-1111-2222,이하나,010-3333-4444';
const ENTRY = {
  name: '김똠방',
  badge: '0012',
  seat: 'A-01',
  email: null,
  phone: '+821011112222',
  parents: [{ name: '이하나', email: null, phone: '+821033334444' }],
};
const KOREAN =
  '2027년 3월, 재원생 명단\r\n\r\n번호;보호자 연락처;좌석 번호;학생 이름;카드번호(필수);비고;보호자 성명;연락처\r\n;;;;;;;\r\n1;1033334444;a-01; 김똠방 ;"=""0012""";"가; 나";이하나;01011112222\r\n\r\n';

test('files as staff save them give the same entry as a clean one', async () => {
  for (const text of [
    CLEAN,
    CLEAN.toUpperCase().replaceAll(',', '\t'),
    `sep=;\n${CLEAN.replaceAll(',', ';')}`,
    KOREAN,
  ]) {
    for (const [encoding, addBOM] of [
      ['utf8', false],
      ['utf8', true],
      ['cp949', false],
      ['utf16le', true],
      ['utf16be', true],
    ]) {
      expect([
        encoding,
        await entriesIn('명단.CSV', iconv.encode(text, encoding, { addBOM })),
      ]).toEqual([encoding, [ENTRY]]);
    }
  }
  const sheet = [
    ['Roster'],
    [],
    [
      'Student Name',
      'Badge No.',
      'Seat',
      'Mobile',
      "Guardian's name",
      'Guardian phone',
    ],
    [
      '김똠방'.normalize('NFD'),
      '0012',
      'A-01',
      1011112222,
      '이하나',
      '+82 10 3333 4444',
    ],
  ];
  expect(await entriesIn('roster.xlsx', await xlsxOf(sheet))).toEqual([ENTRY]);
});

test("a preview names each row's problem, and saves nothing", async () => {
  await branch.enroll({ badge: '7', seat: 'A-07' });
  const { rows, unusedColumns } = await preview(
    'a.csv',
    'name,badge,seat,phone,school\nA,1\nA,2\nB,1\n,3\nC,4,,12\nD,1.23E+11\nE,7\nF,8,a-07',
  );
  expect(
    rows.map(
      ({ row, verdict }) => `${row} ${verdict.reason ?? verdict.result}`,
    ),
  ).toEqual([
    '2 new',
    '3 new',
    '4 cellRepeated',
    '5 cellMissing',
    '6 cellInvalid',
    '7 cellNotText',
    '8 badgeTaken',
    '9 seatTaken',
  ]);
  expect([
    unusedColumns,
    (await storedWhere('students', 'branchId', branch.id)).length,
  ]).toEqual([['school'], 1]);
  const padded = await preview(
    'a.xlsx',
    await xlsxOf([
      ['name', 'badge'],
      ['A', { value: 12, type: Number, format: '0000' }],
    ]),
  );
  expect(padded.rows[0].verdict).toMatchObject({
    reason: 'cellNotText',
    facts: { column: 'badge' },
  });
});

test('a file that is ambiguous or past a limit is refused by name', async () => {
  for (const [reason, name, bytes] of [
    ['fileTooLarge', 'a.csv', Buffer.alloc(5 * MEGABYTE + 1)],
    ['rosterRows', 'a.csv', rosterOf(5001).join('\n')],
    ['rosterRows', 'a.xlsx', await xlsxOf(rosterOf(12000))],
    [
      'rosterUnpacked',
      'a.xlsx',
      await xlsxOf(range(1800).map(row => [row + 'x'.repeat(30000)])),
    ],
    ['rosterUnreadable', 'a.xlsx', CLEAN],
    ['rosterType', 'a.xls', CLEAN],
    ['rosterHeadings', 'a.csv', 'name,seat\nA,1'],
    ['rosterTwoColumns', 'a.csv', 'name,이름,badge\nA,B,1'],
    ['rosterQuote', 'a.csv', 'name,badge\n"A,1\nB,2'],
  ]) {
    expect(await verdictOf(preview(name, bytes))).toBe(reason);
  }
});

test('importing again, also at the same time, doubles nobody and sends only what never went out', async () => {
  captureLogs();
  const file = rosterOf(3).join('\n');
  desk.outages.add('/mailbox');
  await Promise.all([importFile(file), importFile(file)]);
  desk.outages.clear();
  expect([
    (await importFile(file)).codesSent,
    (await importFile(file)).codesSent,
  ]).toEqual([3, 0]);
  expect(
    [
      await storedWhere('students', 'branchId', branch.id),
      await storedWhere('invitations', 'role', 'parent'),
      desk.mailbox.letters,
    ].map(all => all.length),
  ).toEqual([3, 3, 3]);
});

test('reports give each day and each payment, and a name such as =1+1 stays text', async () => {
  const student = await branch.student({ name: '=1+1', badge: '0012' });
  await branch.tap(student, 'in 08:50, out 10:20');
  const dates = [TUESDAY, '2027-03-10'];
  await Promise.all(dates.map(date => branch.menu(date)));
  await branch.call(student, 'cancelOwnMeals', {
    orderId: await holdWebhooks(desk, branch).buy(student, student, dates),
    dates: [TUESDAY],
  });
  const report = async name =>
    sheetsIn(
      Buffer.from(
        (
          await branch.call(branch.manager, name, {
            month: '2027-03',
            language: 'en',
          })
        ).base64,
        'base64',
      ),
    );
  const [[students, days], [orders, meals]] = [
    await report('attendanceReport'),
    await report('mealsReport'),
  ];
  expect([students[1], days[1]]).toEqual([
    ['=1+1', '0012', 1, 0, 0, 90, 0, 100, 0],
    ['=1+1', '0012', MONDAY, 'On time', '08:50', '10:20', 90, 0, 100, null],
  ]);
  expect([orders.at(-1), meals.map(row => row[6])]).toEqual([
    ['Total', null, null, null, 10000, 5000, 0, 5000],
    ['Status', 'Cancelled', 'Paid'],
  ]);
});

test("a parent's column is never taken for the student's", async () => {
  expect(
    await entriesIn(
      'a.csv',
      '학생,,보호자,\n이름,카드번호,이름,연락처\n김민준,1,이하나,010-3333-4444',
    ),
  ).toMatchObject([{ phone: null, parents: ENTRY.parents }]);
  expect(
    await verdictOf(
      preview('a.csv', 'Name,Badge,Parent name,Phone\nA,1,B,010-3333-4444'),
    ),
  ).toBe('rosterWhoseContact');
});

test("a corrected number cancels the wrong one's code, and an unlinked parent is not invited again", async () => {
  const codes = () => storedWhere('invitations', 'role', 'parent');
  await importFile(CLEAN.replace('4444', '0000'));
  await importFile(CLEAN);
  expect(await codes()).toMatchObject([{ phone: '+821033334444' }]);
  const [code] = await codes();
  const parent = await branch.join(code);
  for (const step of ['removeMember', 'eraseMember']) {
    await branch.call(branch.manager, step, { memberId: parent.id });
  }
  await importFile(CLEAN);
  expect(await codes()).toEqual([]);
});

test('an old or re-saved file doubles nobody', async () => {
  const reasonFor = async text =>
    (await preview('a.csv', text)).rows[0].verdict.reason;
  await importFile(CLEAN);
  expect(await reasonFor(CLEAN.replace('0012', '12'))).toBe(
    'knownByOtherBadge',
  );
  const [{ id }] = await storedWhere('students', 'branchId', branch.id);
  await branch.call(branch.manager, 'saveStudent', {
    studentId: id,
    name: ENTRY.name,
    badge: '99',
  });
  expect(await reasonFor(CLEAN)).toBe('knownByOtherBadge');
  await branch.call(branch.manager, 'removeMember', { memberId: id });
  expect(await reasonFor(CLEAN)).toBe('formerStudent');
});
