export const nativeError = (code: string) =>
  Object.assign(new Error(code), { code });
