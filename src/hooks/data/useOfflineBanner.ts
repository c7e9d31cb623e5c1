import { calendarDateAt, clockTimeAt } from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { useBranch } from '../branch/useScope';
import type { Live } from './useLive';

/** The offline banner's text for what a screen shows, or null while online. */
export function useOfflineBanner({
  staleSince,
  offline,
}: Pick<Live<unknown>, 'staleSince' | 'offline'>) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch();
  if (!offline || staleSince === null) {
    return offline ? t('offline.plain') : null;
  }
  const isToday =
    calendarDateAt(staleSince, timezone) ===
    calendarDateAt(Date.now(), timezone);
  return t('offline.banner', {
    time: (isToday ? clockTimeAt : dateAndTime)(staleSince, timezone),
  });
}
