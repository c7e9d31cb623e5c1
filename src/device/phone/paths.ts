import {
  CachesDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Holds what a member has picked or opened, until they sign out. */
export const COPIES = `${CachesDirectoryPath}/documents`;

export const pathOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export async function removePath(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}
