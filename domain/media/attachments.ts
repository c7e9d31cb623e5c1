import { refuseUnless } from '../common/refusal';

export interface Attachment {
  /** Unguessable; the media store makes it. */
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type FileFacts = Omit<Attachment, 'key'>;

/** A file on this phone. */
export type LocalFile = FileFacts & { uri: string };

/** As a picker gives it. Pickers' own types differ by phone, so the name decides. */
export type PickedFile = Omit<LocalFile, 'mime'>;

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MB = 20;
export const MAX_PHOTO_SIDE = 1600;
const MAX_STEM = 80;

const OPEN_XML = 'application/vnd.openxmlformats-officedocument';

export const MIME_TYPES = new Map(
  Object.entries({
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    png: 'image/png',
    gif: 'image/gif',
    webp: 'image/webp',
    heic: 'image/heic',
    heif: 'image/heif',
    avif: 'image/avif',
    bmp: 'image/bmp',
    pdf: 'application/pdf',
    doc: 'application/msword',
    xls: 'application/vnd.ms-excel',
    ppt: 'application/vnd.ms-powerpoint',
    docx: `${OPEN_XML}.wordprocessingml.document`,
    xlsx: `${OPEN_XML}.spreadsheetml.sheet`,
    pptx: `${OPEN_XML}.presentationml.presentation`,
    hwp: 'application/x-hwp',
    hwpx: 'application/hwp+zip',
  }),
);

export const extensionOf = (name: string) =>
  /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export const isPhoto = ({ mime }: Pick<FileFacts, 'mime'>) =>
  mime.startsWith('image/');

/** A picked file with its type and a composed name. Refuses one that may not be attached. */
export function attachable(file: PickedFile): LocalFile {
  const extension = extensionOf(file.name);
  const mime = MIME_TYPES.get(extension);
  refuseUnless(mime, 'fileType');
  refuseUnless(file.sizeBytes > 0, 'fileEmpty');
  refuseUnless(file.sizeBytes <= MAX_FILE_MB * MEGABYTE, 'fileTooLarge', {
    limit: MAX_FILE_MB,
  });
  const stem = [...file.name.normalize().slice(0, -extension.length - 1)]
    .slice(0, MAX_STEM)
    .join('');
  return { ...file, mime, name: `${stem}.${extension}` };
}
