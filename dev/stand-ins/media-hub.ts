import { json, raw, Router } from 'express';
import { randomUUID } from 'node:crypto';
import {
  MAX_FILE_MB,
  MEGABYTE,
  MIME_TYPES,
} from '../../domain/media/attachments';

/** Takes the place of a media vendor. A real one learns the uploader from their ID token; here a header says so. */
export function createMediaHub() {
  const files = new Map<
    string,
    { uploaderId?: string; mime: string; bytes: Buffer }
  >();
  const routes = Router()
    .post(
      '/',
      raw({ type: () => true, limit: '64mb' }),
      (request, response) => {
        const mime = request.get('content-type') ?? '';
        if (request.body.length > MAX_FILE_MB * MEGABYTE) {
          return response.sendStatus(413);
        }
        if (![...MIME_TYPES.values()].includes(mime)) {
          return response.sendStatus(415);
        }
        const key = randomUUID();
        files.set(key, {
          uploaderId: request.get('x-member'),
          mime,
          bytes: request.body,
        });
        return response.json({ key, sizeBytes: request.body.length });
      },
    )
    .post('/remove', json(), ({ body: { uploaderId, keys } }, response) => {
      for (const [key, file] of files) {
        if (file.uploaderId === uploaderId && (keys?.includes(key) ?? true)) {
          files.delete(key);
        }
      }
      response.sendStatus(204);
    })
    .get('/:key', ({ params }, response) => {
      const file = files.get(params.key);
      return file
        ? response.type(file.mime).send(file.bytes)
        : response.sendStatus(404);
    });
  return { files, routes };
}
