import { isRefusal, refuseUnless } from '../../../domain/common/refusal';
import {
  attachable,
  isPhoto,
  MAX_FILE_MB,
  type LocalFile,
} from '../../../domain/media/attachments';
import { useConfirm } from '../../components';
import { useDevice } from '../../device';
import { useWords } from '../../i18n';
import { useAction } from '../common/useAction';

/** Lets the member pick a file that may be attached. A denied permission is explained. */
export function usePickFile(onPick: (file: LocalFile) => unknown) {
  const { t, failure } = useWords();
  const { pickers, openSystemSettings } = useDevice();
  const confirm = useConfirm();
  return useAction(async (source: 'camera' | 'library' | 'document') => {
    try {
      const picked = await (source === 'document'
        ? pickers.document(MAX_FILE_MB)
        : pickers.photo(source));
      if (picked) {
        const file = attachable(picked);
        // Only the photo picker shrinks a picture and drops its location.
        refuseUnless(source !== 'document' || !isPhoto(file), 'photoAsFile');
        await onPick(file);
      }
    } catch (error) {
      if (!isRefusal(error, 'cameraDenied', 'photosDenied')) {
        throw error;
      }
      confirm({
        title: t('files.permissionTitle'),
        body: failure(error),
        action: t('common.openSettings'),
        safe: true,
        onConfirm: openSystemSettings,
      });
    }
  });
}
