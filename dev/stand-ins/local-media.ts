import { refuseUnless } from '../../domain/common/refusal';
import { MAX_FILE_MB, type LocalFile } from '../../domain/media/attachments';
import type { MediaStore } from '../../src/services/media/media-store';
import { deskClient } from './client';

/** Posts a file's bytes, in whatever way the platform has. */
export type Upload = (request: {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  onProgress(share: number): void;
}) => Promise<{ status: number; body: string }>;

/** A MediaStore over the stand-in server, so that a file sent from one device opens on another. */
export const localMedia = (
  origin: string,
  memberId: () => string,
  upload: Upload,
): MediaStore => ({
  async put(file, onProgress = () => {}) {
    const { status, body } = await upload({
      url: `${origin}/media`,
      headers: { 'content-type': file.mime, 'x-member': memberId() },
      file,
      onProgress,
    });
    refuseUnless(status !== 413, 'fileTooLarge', { limit: MAX_FILE_MB });
    refuseUnless(status !== 415, 'fileType');
    refuseUnless(status === 200, 'offline');
    return { name: file.name, mime: file.mime, ...JSON.parse(body) };
  },
  url: async key => `${origin}/media/${key}`,
  remove: key =>
    deskClient(origin)('/media/remove', {
      uploaderId: memberId(),
      keys: [key],
    }),
});
