import { useState } from 'react';
import { totalsUpTo } from '../../../domain/attendance/totals';
import { DayCard, EmptyState, ListPage, TitleBar } from '../../components';
import { useOfflineBanner, useReview } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { AssignBadgeSheet } from './AssignBadgeSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { HeldEventsCard } from './HeldEventsCard';

export function ReviewScreen() {
  const { t, date, duration } = useWords();
  const review = useReview();
  const [openId, setOpenId] = useState<string | null>(null);
  const open = review.data?.find(({ id }) => id === openId);
  // A record that has left the list must not open by itself if it comes back.
  if (openId && !open) {
    setOpenId(null);
  }
  return (
    <>
      <ListPage
        spaced
        header={<TitleBar title={t('review.title')} />}
        banner={useOfflineBanner(review)}
        source={review}
        items={review.data}
        onEndReached={review.loadMore}
        empty={
          <EmptyState
            icon="circle-check"
            tone="accent"
            title={t('review.empty')}
            hint={t('review.emptyHint')}
          />
        }
        renderItem={({ item }) =>
          'events' in item ? (
            <HeldEventsCard
              events={item.events}
              onAssign={() => setOpenId(item.id)}
            />
          ) : (
            <DayCard
              date={item.day.date}
              title={item.day.studentName}
              detail={dotted(
                date(item.day.date, 'short'),
                duration(
                  totalsUpTo(item.day, review.staleSince ?? Date.now())
                    .studyMinutes,
                ),
              )}
              tag={{
                label: t(`attendance.${item.day.doubts[0]!.kind}`),
                tone: 'warning',
              }}
              onPress={() => setOpenId(item.id)}
            />
          )
        }
      />
      {open && 'day' in open && (
        <CorrectionSheet day={open.day} onClose={() => setOpenId(null)} />
      )}
      {open && 'events' in open && (
        <AssignBadgeSheet
          events={open.events}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
