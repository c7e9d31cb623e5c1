import { findKey } from 'es-toolkit';

export const HEADINGS_WITHIN = 50;

/** `contact` is a column that may hold an e-mail address or a phone number. */
const FIELDS = {
  name: /^((full)?name|이름|성명|성함|명)$/,
  badge:
    /^((badge|card)(no|num|number|id)?|(카드|배지|뱃지|출입증|출입카드|출결카드)(번호)?|출결번호)$/,
  seat: /^(seat(no|num|number|label)?|(좌석|자리)(번호)?)$/,
  email: /^(e?mail(address)?|이?메일(주소)?)$/,
  contact:
    /^((mobile|cell|tele)?phone|mobile|cell|tel|contact|전화|휴대폰|핸드폰|휴대전화|연락처)(no|number|번호)?$/,
};

export type Field = keyof typeof FIELDS;

export interface Column {
  index: number;
  heading: string;
  field: Field;
  /** Which parent it is about, such as "mother" or "parent2". Empty for the student. */
  parent: string;
}

const STUDENT = /^(students?|학생|원생|본인)|(student|학생|본인)$/;
const PARENTS = {
  parent: /parents?|guardians?|학부모님?|보호자|부모님?/g,
  mother: /mothers?|어머니|엄마|^모|모$/g,
  father: /fathers?|아버지|아빠|^부|부$/g,
};

export const cellText = (cell: unknown) =>
  String(cell ?? '')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

function meaningOf(
  heading: string,
): Pick<Column, 'field' | 'parent'> | undefined {
  const plain = heading
    .toLowerCase()
    .replace(/[^\p{L}\d]|required|optional|필수|선택/gu, '');
  const [kind, pattern] =
    Object.entries(PARENTS).find(([, words]) => plain.search(words) >= 0) ?? [];
  const rest = pattern
    ? plain.replace(pattern, '').replace(/\d/g, '')
    : plain.replace(STUDENT, '');
  // "Student" or "Mother" alone heads a column of names.
  const field =
    plain && !rest ? 'name' : findKey(FIELDS, words => words.test(rest));
  return (
    field && { field, parent: kind ? kind + (/\d/.exec(plain)?.[0] ?? 1) : '' }
  );
}

export const columnsIn = (cells: unknown[]) =>
  cells.flatMap((cell, index): Column[] => {
    const heading = cellText(cell).slice(0, 60);
    const meaning = meaningOf(heading);
    return meaning ? [{ ...meaning, index, heading }] : [];
  });

/** The index of the first row that heads both a name and a badge, or -1. */
export const headingRowIn = (rows: unknown[][]) =>
  rows.slice(0, HEADINGS_WITHIN).findIndex(cells => {
    const fields = columnsIn(cells.slice(0, 1000))
      .filter(({ parent }) => !parent)
      .map(({ field }) => field);
    return fields.includes('name') && fields.includes('badge');
  });

/** The headings, each joined to the parent's title that spans it in the row above, if one does. */
export function withGroups(headings: unknown[], above: unknown[] = []) {
  let group = '';
  return headings.map((cell, index) => {
    const heading = cellText(cell);
    group = cellText(above[index]) || group;
    return meaningOf(group)?.parent &&
      meaningOf(`${group} ${heading}`)?.field.match(/name|email|contact/) &&
      heading
      ? `${group} ${heading}`
      : heading;
  });
}

/** A bare "Phone" straight after a parent's columns may be the parent's or the student's. */
export const unclearContact = (columns: Column[]) =>
  columns.find(({ parent, field }, index) => {
    const neighbor = columns[index - 1]?.parent;
    return (
      !parent &&
      neighbor &&
      (field === 'contact' || field === 'email') &&
      !columns.some(other => other.parent === neighbor && other.field === field)
    );
  });
