import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '../../../domain/common/calendar';
import { refuseUnless } from '../../../domain/common/refusal';
import {
  isPhoto,
  type Attachment,
  type LocalFile,
} from '../../../domain/media/attachments';
import type { Loadable } from '../../components';
import { useDevice } from '../../device';
import { newId } from '../../services';
import { useAction } from '../common/useAction';
import { useVendors } from '../common/useVendors';

/** A file in the media store, or one still on this phone. */
export type AnyFile = Attachment | LocalFile;

function useLocate(file: AnyFile) {
  const { media } = useVendors();
  const { documents } = useDevice();
  return async () => {
    if ('uri' in file) {
      // A viewer goes by the file's extension, which a picked or kept copy lacks.
      return isPhoto(file)
        ? file.uri
        : documents.download(file.uri, { ...file, key: newId() });
    }
    refuseUnless(media, 'mediaNotSetUp');
    const url = await media.url(file.key);
    return isPhoto(file) ? url : documents.download(url, file);
  };
}

/** The address to show a file from. */
export function useFileUri(file: AnyFile): Loadable<string> {
  const { data, error, refetch } = useQuery({
    queryKey: ['file', file],
    queryFn: useLocate(file),
    staleTime: 10 * MINUTE,
  });
  return { data, error, retry: refetch };
}

/** Photos and PDFs open in the app, and other files in the system's viewer. */
export function useOpenFile(file: AnyFile) {
  const { navigate } = useNavigation();
  const { documents } = useDevice();
  const locate = useLocate(file);
  return useAction(async () =>
    isPhoto(file) || file.mime === 'application/pdf'
      ? navigate('File', { file })
      : documents.view({ ...file, uri: await locate() }),
  );
}
