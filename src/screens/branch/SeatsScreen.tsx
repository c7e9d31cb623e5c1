import { useCallback, useState } from 'react';
import type { Student } from '../../../domain/branch/model';
import {
  PillButton,
  Sheet,
  SubmitButton,
  TextField,
  TitleBar,
} from '../../components';
import { useCallForm } from '../../hooks';
import { useWords } from '../../i18n';
import { SeatGrid } from './SeatGrid';
import { SeatSheet } from './SeatSheet';

function AddSeatsSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const form = useCallForm('addSeats', { from: '', to: '' }, onClose);
  return (
    <Sheet title={t('seats.add')} onClose={onClose}>
      <TextField
        {...form.field('from')}
        kind="label"
        label={t('seats.first')}
        placeholder="A-01"
      />
      <TextField
        {...form.field('to')}
        kind="label"
        label={t('seats.last')}
        placeholder="A-40"
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function SeatsScreen() {
  const { t } = useWords();
  const [adding, setAdding] = useState(false);
  const [open, setOpen] = useState<{
    seat: string;
    occupant: Student | undefined;
  } | null>(null);
  const openSeat = useCallback(
    (seat: string, occupant?: Student) => setOpen({ seat, occupant }),
    [],
  );
  return (
    <>
      <SeatGrid
        header={<TitleBar title={t('seats.title')} />}
        footer={
          <PillButton
            icon="plus"
            label={t('seats.add')}
            onPress={() => setAdding(true)}
          />
        }
        onPress={openSeat}
      />
      {adding && <AddSeatsSheet onClose={() => setAdding(false)} />}
      {open && <SeatSheet {...open} onClose={() => setOpen(null)} />}
    </>
  );
}
