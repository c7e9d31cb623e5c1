import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { pathOf, removePath, uriOf } from '../../src/device/phone/paths';
import type { MediaStore } from '../../src/services';
import { signedInId } from '../app/emulated-firebase';
import { localMedia } from '../stand-ins/local-media';

const FOLDER = `${DocumentDirectoryPath}/media`;

/** Keeps this phone's uploads in its document folder, and shares them through the stand-in server. */
export function phoneMedia(origin: string): MediaStore {
  const shared = localMedia(
    origin,
    signedInId,
    async ({ url, headers, file, onProgress }) => {
      const { statusCode, body } = await uploadFiles({
        toUrl: url,
        headers,
        binaryStreamOnly: true,
        files: [
          {
            name: 'file',
            filename: file.name,
            filepath: pathOf(file.uri),
            filetype: file.mime,
          },
        ],
        progress: sent =>
          onProgress(sent.totalBytesSent / sent.totalBytesExpectedToSend),
      }).promise;
      return { status: statusCode, body };
    },
  );
  return {
    async put(file, onProgress) {
      const attachment = await shared.put(file, onProgress);
      await mkdir(FOLDER);
      await copyFile(pathOf(file.uri), `${FOLDER}/${attachment.key}`);
      return attachment;
    },
    url: async key =>
      (await exists(`${FOLDER}/${key}`))
        ? uriOf(`${FOLDER}/${key}`)
        : shared.url(key),
    async remove(key) {
      await shared.remove(key);
      await removePath(`${FOLDER}/${key}`);
    },
  };
}
