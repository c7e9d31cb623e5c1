import { isPlainObject, mapValues } from 'es-toolkit';

// Code holds instants as epoch milliseconds, and Firestore holds them as
// timestamps. A field is an instant by its name.
const INSTANT_FIELD = /^at$|At$|^orderDeadline$|^preferredSlots$/;

function convert(
  value: unknown,
  field: string,
  leaf: (value: unknown, field: string) => unknown,
): unknown {
  if (Array.isArray(value)) {
    return value.map(item => convert(item, field, leaf));
  }
  return isPlainObject(value)
    ? mapValues(value, (item, key) => convert(item, String(key), leaf))
    : leaf(value, field);
}

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' && value !== null && 'toMillis' in value;

export const toStored = (document: object) =>
  convert(document, '', (value, field) =>
    typeof value === 'number' && INSTANT_FIELD.test(field)
      ? new Date(value)
      : value,
  ) as Record<string, never>;

export const fromStored = <T>(id: string, data: object) =>
  convert({ ...data, id }, '', value =>
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  ) as T;
