const HANGUL_NAME = /^[가-힣]{3,4}$/;
/** Of the two-syllable surnames, those that cannot be read as a one-syllable one. */
const LONG_SURNAME = /^(남궁|독고|제갈)/;

/** What a family calls the person: "Minjun" of "Minjun Kim", and "민준" of "김민준". */
export const givenName = (name: string) =>
  HANGUL_NAME.test(name)
    ? name.replace(LONG_SURNAME, '').slice(-2)
    : name.split(' ')[0]!;

export function initialsOf(name: string) {
  if (HANGUL_NAME.test(name)) {
    return givenName(name);
  }
  const [first, ...rest] = name.split(/\s+/).map(word => [...word][0]);
  return `${first ?? ''}${rest.at(-1) ?? ''}`.toUpperCase();
}
