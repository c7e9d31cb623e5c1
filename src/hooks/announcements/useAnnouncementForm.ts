import { isEqual, without } from 'es-toolkit';
import { useState } from 'react';
import {
  announcementText,
  type Announcement,
} from '../../../domain/announcements/model';
import { refuseUnless } from '../../../domain/common/refusal';
import type { LocalFile } from '../../../domain/media/attachments';
import { saveAnnouncement } from '../../services';
import { useMember } from '../auth/useSession';
import { useRequestId } from '../common/useRequestId';
import { useSubmitForm } from '../common/useSubmitForm';
import { useVendors } from '../common/useVendors';
import type { AnyFile } from '../media/useFile';

export function useAnnouncementForm(
  existing: Announcement | undefined,
  onDone: () => void,
) {
  const member = useMember();
  const { media } = useVendors();
  const freshId = useRequestId();
  const [files, setFiles] = useState<AnyFile[]>(existing?.attachments ?? []);
  const [upload, setUpload] = useState<{ file: AnyFile; percent: number }>();

  // A file that is up stays up, so saving again sends only the rest.
  async function stored(file: AnyFile) {
    if ('key' in file) {
      return file;
    }
    refuseUnless(media, 'mediaNotSetUp');
    const attachment = await media
      .put(file, share => setUpload({ file, percent: Math.round(100 * share) }))
      .finally(() => setUpload(undefined));
    setFiles(all => all.map(one => (one === file ? attachment : one)));
    return attachment;
  }

  const form = useSubmitForm(
    announcementText,
    {
      title: existing?.title ?? '',
      body: existing?.body ?? '',
      pinned: existing?.pinned ?? false,
    },
    async text => {
      const attachments = [];
      for (const file of files) {
        attachments.push(await stored(file));
      }
      await saveAnnouncement(
        existing?.id ?? freshId,
        { ...text, attachments },
        member,
        existing !== undefined,
      );
    },
    onDone,
  );

  return {
    ...form,
    unsaved:
      form.unsaved ||
      (!form.saved && !isEqual(files, existing?.attachments ?? [])),
    files,
    upload,
    attach: (file: LocalFile) => setFiles(all => [...all, file]),
    detach: (file: AnyFile) => setFiles(all => without(all, file)),
  };
}
