import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  mkdir,
  moveFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { refuseUnless } from '../../../domain/common/refusal';
import { MAX_PHOTO_SIDE, MEGABYTE } from '../../../domain/media/attachments';
import type { Pickers } from '../capabilities';
import { nullIfCancelled } from './native-errors';
import { COPIES, pathOf, removePath, uriOf } from './paths';

/** Neither picker removes its copies, so they move to where signing out does. */
async function adopt(path: string) {
  const adopted = `${COPIES}/picked-${Date.now()}`;
  await mkdir(COPIES);
  await moveFile(path, adopted);
  return { uri: uriOf(adopted), sizeBytes: (await stat(adopted)).size };
}

async function pickPhoto(source: 'camera' | 'library') {
  const { path } = await ImagePicker[
    source === 'camera' ? 'openCamera' : 'openPicker'
  ]({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: MAX_PHOTO_SIDE,
    compressImageMaxHeight: MAX_PHOTO_SIDE,
    // Below 1, even a small photo is written anew, as a JPEG without its location.
    compressImageQuality: 0.85,
  });
  // Android puts the scheme before the path and escapes nothing.
  return {
    ...(await adopt(path.replace(/^file:\/\//, ''))),
    name: 'photo.jpg',
  };
}

/** On Android the picker leaves a full-size original, with its location, in one of these. */
async function removeOriginals() {
  if (Platform.OS === 'android') {
    await Promise.all(
      [
        `${ExternalDirectoryPath}/Pictures`,
        `${ExternalCachesDirectoryPath}/temp`,
        `${CachesDirectoryPath}/react-native-image-crop-picker`,
      ].map(removePath),
    );
  }
}

async function pickDocument(maxMb: number) {
  // Phones disagree on the types of HWP and CSV files, so all are offered and the name is checked.
  const [{ uri, name, size }] = await pick();
  refuseUnless((size ?? 0) <= maxMb * MEGABYTE, 'fileTooLarge', {
    limit: maxMb,
  });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return { ...(await adopt(pathOf(copy.localUri))), name: name ?? '' };
}

export const pickers: Pickers = {
  photo: source =>
    pickPhoto(source).finally(removeOriginals).catch(nullIfCancelled),
  document: maxMb => pickDocument(maxMb).catch(nullIfCancelled),
};
