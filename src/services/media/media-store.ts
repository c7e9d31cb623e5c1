import type { Attachment, LocalFile } from '../../../domain/media/attachments';

/** Holds attachments' bytes. It knows the uploader by their Firebase sign-in. */
export interface MediaStore {
  /**
   * Stores a file under an unguessable key. The store itself checks size and
   * type, and refuses with `fileTooLarge` or `fileType`; any other failure is
   * worth another try. `onProgress` hears shares from 0 to 1.
   */
  put(
    file: LocalFile,
    onProgress?: (share: number) => void,
  ): Promise<Attachment>;
  /** An address that gives the file's bytes, for at least ten minutes. */
  url(key: string): Promise<string>;
  /** Removes nothing unless the uploader asks. */
  remove(key: string): Promise<void>;
}
