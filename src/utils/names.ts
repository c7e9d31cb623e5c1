const HANGUL_NAME = /^[가-힣]{3,4}$/;

/** What a family calls the person: "Minjun" of "Minjun Kim", and "민준" of "김민준". */
export const givenName = (name: string) =>
  HANGUL_NAME.test(name) ? name.slice(-2) : name.split(' ')[0]!;

export function initialsOf(name: string) {
  if (HANGUL_NAME.test(name)) {
    return givenName(name);
  }
  const [first, ...rest] = name.split(/\s+/).map(word => [...word][0]);
  return `${first ?? ''}${rest.at(-1) ?? ''}`.toUpperCase();
}

const folded = (text: string) =>
  text.normalize().toLowerCase().replace(/[\s-]/g, '');

/** Whether any of the texts holds what was typed, whatever its case, spaces and hyphens. */
export const matchesSearch = (typed: string, ...texts: (string | null)[]) =>
  !typed || texts.some(text => text && folded(text).includes(folded(typed)));

const collator = new Intl.Collator(undefined, { numeric: true });

export const sortedBy = <T>(items: T[], text: (item: T) => string) =>
  [...items].sort((a, b) => collator.compare(text(a), text(b)));

/** Joins the parts that are there, as in "A-12 · since 08:50". */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
