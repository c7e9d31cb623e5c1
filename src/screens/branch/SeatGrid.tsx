import type { ReactNode } from 'react';
import type { Student } from '../../../domain/branch/model';
import {
  EmptyState,
  ListPage,
  NoMatch,
  type PageFrameProps,
} from '../../components';
import {
  useOfflineBanner,
  useSeats,
  useWhereabouts,
  type SeatPlace,
} from '../../hooks';
import { useWords } from '../../i18n';
import { SEAT_COLUMNS, SeatTile } from './SeatTile';

interface SeatGridProps extends Omit<PageFrameProps, 'children'> {
  top?: ReactNode;
  /** A way to add seats, shown while there are none. */
  whenEmpty?: ReactNode;
  /** Narrows the seats that show. */
  only?(seat: SeatPlace): boolean;
  onPress(label: string, student: Student | undefined): void;
}

export function SeatGrid({
  only = () => true,
  onPress,
  whenEmpty,
  ...page
}: SeatGridProps) {
  const { t } = useWords();
  const seats = useSeats();
  const { whereIs } = useWhereabouts(seats.staleSince);
  return (
    <ListPage
      {...page}
      numColumns={SEAT_COLUMNS}
      banner={useOfflineBanner(seats)}
      source={seats}
      items={seats.data?.filter(only)}
      empty={
        seats.data?.length ? (
          <NoMatch />
        ) : (
          <EmptyState
            icon="armchair"
            title={t('seats.empty')}
            hint={t('seats.emptyHint')}
          >
            {whenEmpty}
          </EmptyState>
        )
      }
      renderItem={({ item: { label, student } }) => (
        <SeatTile
          label={label}
          student={student}
          where={student ? whereIs(student) : 'notArrived'}
          onPress={onPress}
        />
      )}
    />
  );
}
