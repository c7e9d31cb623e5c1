import { useState } from 'react';
import type { DailyStat } from '../../../domain/attendance/model';
import type { IsoDate } from '../../../domain/common/calendar';
import { PillButton } from '../../components';
import { useMember, useStudent } from '../../hooks';
import { useWords } from '../../i18n';
import { CorrectionSheet } from './CorrectionSheet';

/** Shows only to teachers. */
export function CorrectButton({
  date,
  day,
}: {
  date: IsoDate;
  day?: DailyStat;
}) {
  const { t } = useWords();
  const { id, name } = useStudent();
  const [open, setOpen] = useState(false);
  return (
    useMember().role === 'teacher' && (
      <>
        <PillButton
          kind="outlined"
          icon="pencil"
          label={t('corrections.correct')}
          onPress={() => setOpen(true)}
        />
        {open && (
          <CorrectionSheet
            day={
              day ?? {
                studentId: id,
                studentName: name,
                date,
                sessions: [],
                doubts: [],
              }
            }
            onClose={() => setOpen(false)}
          />
        )}
      </>
    )
  );
}
