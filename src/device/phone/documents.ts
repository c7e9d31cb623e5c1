import {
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
import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import type { Documents } from '../capabilities';
import { nullIfCancelled } from './native-errors';
import { COPIES, pathOf, removePath, uriOf } from './paths';

/** Viewers show a file's own name, which is a member's text and must stay one part of the path. */
async function placeFor(folder: string, name: string) {
  await mkdir(`${COPIES}/${folder}`);
  return `${COPIES}/${folder}/${name.replace(/^\.|[/\\:%#?\p{Cc}]/gu, '_')}`;
}

async function fetchTo(toFile: string, fromUrl: string) {
  const status = await new Promise<number>((resolve, reject) => {
    const cutOff = () => reject(new Refusal('offline'));
    // On iOS a download that could be resumed never settles, and only calls `resumable`.
    downloadFile({ fromUrl, toFile, resumable: cutOff }).promise.then(
      ({ statusCode }) => resolve(statusCode),
      cutOff,
    );
  });
  refuseUnless(status === 200, status === 404 ? 'notFound' : 'offline');
}

export const documents: Documents = {
  async download(url, { key, name }) {
    const path = await placeFor(key, name);
    if (!(await exists(path))) {
      const partial = `${COPIES}/${key}/.partial`;
      await removePath(partial);
      if (url.startsWith('file:')) {
        await copyFile(pathOf(url), partial);
      } else {
        await fetchTo(partial, url);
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
  forget: () => removePath(COPIES),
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
