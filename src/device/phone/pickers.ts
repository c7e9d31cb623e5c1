import { stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ImagePicker from 'react-native-image-crop-picker';
import { refuseUnless } from '../../../domain/common/refusal';
import { MAX_PHOTO_SIDE, MEGABYTE } from '../../../domain/media/attachments';
import type { Pickers } from '../capabilities';
import { nullIfCancelled } from './native-errors';
import { pathOf, uriOf } from './paths';

async function pickPhoto(source: 'camera' | 'library') {
  const { path, size } = await ImagePicker[
    source === 'camera' ? 'openCamera' : 'openPicker'
  ]({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: MAX_PHOTO_SIDE,
    compressImageMaxHeight: MAX_PHOTO_SIDE,
    // Below 1, even a small photo is written anew, as a JPEG without its location.
    compressImageQuality: 0.85,
  });
  return {
    uri: path.startsWith('/') ? uriOf(path) : path,
    name: 'photo.jpg',
    sizeBytes: size,
  };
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
  return {
    uri: copy.localUri,
    name: name ?? '',
    sizeBytes: (await stat(pathOf(copy.localUri))).size,
  };
}

export const pickers: Pickers = {
  photo: source => pickPhoto(source).catch(nullIfCancelled),
  document: maxMb => pickDocument(maxMb).catch(nullIfCancelled),
};
