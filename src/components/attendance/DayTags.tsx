import type { Presence } from '../../../domain/attendance/presence';
import { useWords } from '../../i18n';
import { Tag } from '../badges/Tag';
import { ATTENDANCE_TONE } from './tones';

export function DayTags({
  attendance,
  noExit,
  corrected,
}: Pick<Presence, 'attendance' | 'noExit' | 'corrected'>) {
  const { t } = useWords();
  return (
    <>
      {attendance && (
        <Tag
          label={t(`attendance.${attendance}`)}
          tone={ATTENDANCE_TONE[attendance]}
        />
      )}
      {noExit && <Tag label={t('attendance.noExit')} tone="warning" />}
      {corrected && <Tag label={t('attendance.corrected')} tone="muted" />}
    </>
  );
}
