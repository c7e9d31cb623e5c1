import { compact, isDate, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Contact } from '../../../domain/auth/model';
import { badgeNumber, seatLabel } from '../../../domain/branch/fields';
import type { RosterEntry } from '../../../domain/branch/roster';
import {
  email,
  personName,
  type Language,
} from '../../../domain/common/fields';
import { refuseUnless } from '../../../domain/common/refusal';
import { toE164 } from '../auth/contact';
import { serverWords } from '../i18n/words';
import { cellText, type Column, type Field } from './headings';

/** What a spreadsheet shows of a long number, such as 1.23E+11. Its digits are lost. */
const ROUNDED = /^\d[.,]?\d*E\+\d+$/i;

export interface RowReading {
  columns: Column[];
  /** A number cell with fewer digits may show as 0012 and hold 12. */
  paddedDigits: number;
  language: Language;
}

/** One student's row. Refuses it by naming the cell at fault. */
export function readRow(
  cells: unknown[],
  { columns, paddedDigits, language }: RowReading,
): RosterEntry {
  function cell<T>(
    parent: string,
    field: Field,
    schema: z.ZodType<T, string>,
    required = false,
  ) {
    const column = columns.find(
      one => one.parent === parent && one.field === field,
    );
    const raw = column && cells[column.index];
    // ="0012" and '0012 are how people keep a leading zero.
    const value = cellText(raw).replace(/^="(.*)"$|^'(\d.*)$/, '$1$2');
    const facts = { column: column?.heading, value: value.slice(0, 60) };
    if (/^(-*|n\/a|없음)$/i.test(value)) {
      refuseUnless(!required, 'cellMissing', facts);
      return null;
    }
    refuseUnless(!value.includes('\uFFFD'), 'cellGarbled', facts);
    refuseUnless(
      !isDate(raw) &&
        !ROUNDED.test(value) &&
        !(
          field !== 'contact' &&
          value.length < paddedDigits &&
          typeof raw === 'number'
        ),
      'cellNotText',
      facts,
    );
    const { data } = schema.safeParse(value);
    refuseUnless(data, 'cellInvalid', facts);
    return data;
  }

  function contactOf(parent: string): Contact {
    const either = cell(
      parent,
      'contact',
      email.or(z.string().transform(toE164)),
    );
    const isEmail = either?.includes('@');
    return {
      email: cell(parent, 'email', email) ?? (isEmail ? either : null),
      phone: isEmail ? null : either,
    };
  }

  const name = cell('', 'name', personName, true)!;
  return {
    name,
    badge: cell('', 'badge', badgeNumber, true)!,
    seat: cell('', 'seat', seatLabel),
    ...contactOf(''),
    parents: compact(uniq(columns.map(({ parent }) => parent))).flatMap(
      parent => {
        const [named, contact] = [
          cell(parent, 'name', personName.regex(/\p{L}/u).regex(/^[^@]*$/)),
          contactOf(parent),
        ];
        return named || contact.email || contact.phone
          ? {
              name:
                named ??
                serverWords(language).t('parentOf', {
                  name: name.slice(0, 50),
                }),
              ...contact,
            }
          : [];
      },
    ),
  };
}
