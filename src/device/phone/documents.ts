import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { refuseUnless } from '../../../domain/common/refusal';
import type { Documents } from '../capabilities';
import { nullIfCancelled } from './native-errors';
import { pathOf, removePath, uriOf } from './paths';

const FOLDER = `${CachesDirectoryPath}/documents`;

/** Viewers show a file's own name, which is a member's text and must stay one part of the path. */
async function placeFor(folder: string, name: string) {
  await mkdir(`${FOLDER}/${folder}`);
  return `${FOLDER}/${folder}/${name.replace(/^\.|[/\\:%#?\p{Cc}]/gu, '_')}`;
}

export const documents: Documents = {
  async download(url, { key, name }) {
    const path = await placeFor(key, name);
    if (!(await exists(path))) {
      const partial = `${FOLDER}/${key}/.partial`;
      await removePath(partial);
      if (url.startsWith('file:')) {
        await copyFile(pathOf(url), partial);
      } else {
        const { statusCode } = await downloadFile({
          fromUrl: url,
          toFile: partial,
        }).promise;
        refuseUnless(
          statusCode === 200,
          statusCode === 404 ? 'notFound' : 'offline',
        );
      }
      await moveFile(partial, path);
    }
    return uriOf(path);
  },
  async view({ uri, mime, name }) {
    await viewDocument({ uri, mimeType: mime, headerTitle: name }).catch(
      nullIfCancelled,
    );
  },
  forget: () => removePath(FOLDER),
  readBase64: uri => readFile(pathOf(uri), 'base64'),
  async save({ name, mime, base64 }) {
    const path = await placeFor('saving', name);
    await writeFile(path, base64, 'base64');
    const saved = await saveDocuments({
      sourceUris: [uriOf(path)],
      fileName: name,
      mimeType: mime,
      copy: true,
    })
      .catch(nullIfCancelled)
      .finally(() => removePath(path));
    if (saved?.[0].error) {
      throw new Error(saved[0].error);
    }
    return saved !== null;
  },
};
