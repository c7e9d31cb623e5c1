/** The phone's files by path, and the part of react-native-fs that the app uses. */
export const files = new Map<string, string>();

const under = (path: string) =>
  [...files.keys()].filter(one => one === path || one.startsWith(`${path}/`));

function read(path: string) {
  if (!files.has(path)) {
    throw Object.assign(new Error(`No file at ${path}`), { code: 'ENOENT' });
  }
  return files.get(path)!;
}

function copy(from: string, to: string) {
  // iOS overwrites nothing.
  if (files.has(to)) {
    throw new Error(`${to} already exists`);
  }
  files.set(to, read(from));
}

export const fs = {
  CachesDirectoryPath: '/app/Caches',
  DocumentDirectoryPath: '/app/My Documents',
  ExternalDirectoryPath: '/external',
  ExternalCachesDirectoryPath: '/external-cache',
  mkdir: jest.fn(async () => {}),
  exists: async (path: string) => under(path).length > 0,
  stat: async (path: string) => ({ size: read(path).length }),
  readdir: async (path: string) =>
    under(path).map(one => one.slice(path.length + 1)),
  readFile: async (path: string) => read(path),
  writeFile: async (path: string, content: string) => files.set(path, content),
  copyFile: async (from: string, to: string) => copy(from, to),
  async moveFile(from: string, to: string) {
    copy(from, to);
    files.delete(from);
  },
  async unlink(path: string) {
    read(under(path)[0] ?? path);
    under(path).forEach(one => files.delete(one));
  },
  downloadFile: jest.fn(),
};
