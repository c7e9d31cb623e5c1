const folded = (text: string) =>
  text.normalize().toLowerCase().replace(/[\s-]/g, '');

/** Whether any of the texts holds what was typed, whatever its case, spaces and hyphens. */
export const matchesSearch = (
  typed: string,
  ...texts: (string | null | undefined)[]
) => !typed || texts.some(text => text && folded(text).includes(folded(typed)));

const collator = new Intl.Collator(undefined, { numeric: true });

export const sortedBy = <T>(items: T[], text: (item: T) => string) =>
  [...items].sort((a, b) => collator.compare(text(a), text(b)));

/** An e-mail or phone as people write it: a Korean mobile number reads 010-1234-5678. */
export const contactText = (contact: string | null) =>
  contact?.replace(/^\+82(1\d)(\d{3,4})(\d{4})$/, '0$1-$2-$3');

/** Joins the parts that are there, as in "A-12 · since 08:50". */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
