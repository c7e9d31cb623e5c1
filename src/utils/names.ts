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
