import { MAX_BATCH } from '../../../domain/attendance/door-event';
import type { TerminalEvent } from '../../../domain/attendance/model';
import { calendarDateAt, clockTimeAt } from '../../../domain/common/calendar';
import { DayCard, PillButton, Row, useConfirm } from '../../components';
import { useBranch, useCall, useRoster } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

/** One badge's taps that were held for one reason. */
export function HeldEventsCard({
  events,
  onAssign,
}: {
  events: TerminalEvent[];
  onAssign(): void;
}) {
  const { t, date } = useWords();
  const { timezone } = useBranch();
  const confirm = useConfirm();
  const { badge, held, at, studentId } = events[0]!;
  const holder = useRoster().data?.find(({ id }) => id === studentId);
  const dismiss = useCall('dismissHeldEvents');
  const day = calendarDateAt(at, timezone);
  return (
    <DayCard
      date={day}
      title={dotted(t('review.badge', { badge }), holder?.name)}
      detail={t('review.taps', {
        count: events.length,
        when: `${date(day, 'full')} ${clockTimeAt(at, timezone)}`,
      })}
      tag={{ label: t(`review.held.${held!}`), tone: 'danger' }}
    >
      <Row wrap>
        {(held === 'unknownBadge' || held === 'beforeEnrollment') && (
          <PillButton compact label={t('review.assign')} onPress={onAssign} />
        )}
        <PillButton
          compact
          kind="outlined"
          label={t('review.dismiss')}
          busy={dismiss.busy}
          onPress={() =>
            confirm({
              title: t('review.dismissTitle'),
              body: t('review.dismissBody'),
              action: t('review.dismiss'),
              onConfirm: () =>
                dismiss.run({
                  eventIds: events.slice(0, MAX_BATCH).map(({ id }) => id),
                }),
            })
          }
        />
      </Row>
    </DayCard>
  );
}
