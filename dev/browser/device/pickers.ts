import { Refusal, refuseUnless } from '../../../domain/common/refusal';
import { MAX_PHOTO_SIDE, MEGABYTE } from '../../../domain/media/attachments';
import type { Pickers } from '../../../src/device';

const chooseFile = (accept = '') =>
  new Promise<File | null>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });

const picked = (bytes: Blob, name: string) => ({
  uri: URL.createObjectURL(bytes),
  name,
  sizeBytes: bytes.size,
});

async function shrink(file: File) {
  const photo = await createImageBitmap(file).catch(() =>
    Promise.reject(new Refusal('fileType')),
  );
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE / Math.max(photo.width, photo.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(photo.width * scale) || 1,
    Math.round(photo.height * scale) || 1,
  );
  const drawing = canvas.getContext('2d')!;
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, canvas.width, canvas.height);
  drawing.drawImage(photo, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export const pickers: Pickers = {
  async photo() {
    const file = await chooseFile('image/*');
    return file && picked(await shrink(file), 'photo.jpg');
  },
  async document(maxMb) {
    const file = await chooseFile();
    refuseUnless((file?.size ?? 0) <= maxMb * MEGABYTE, 'fileTooLarge', {
      limit: maxMb,
    });
    return file && picked(file, file.name);
  },
};
