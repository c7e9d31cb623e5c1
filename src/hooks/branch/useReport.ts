import type { IsoMonth } from '../../../domain/common/calendar';
import { MIME_TYPES } from '../../../domain/media/attachments';
import { showToast } from '../../components';
import { useDevice } from '../../device';
import { useWords } from '../../i18n';
import { call } from '../../services';
import { useAction } from '../common/useAction';

/** Has the server make a month's report, and asks where to save it. */
export function useReport(name: 'attendanceReport' | 'mealsReport') {
  const { t, language } = useWords();
  const { documents } = useDevice();
  return useAction(
    async (month: IsoMonth) =>
      documents.save({
        ...(await call(name, { month, language })),
        mime: MIME_TYPES.get('xlsx')!,
      }),
    saved => saved && showToast(t('common.saved')),
  );
}
