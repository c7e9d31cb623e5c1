import { useState } from 'react';
import type { Student } from '../../../domain/branch/model';
import { PillButton, Sheet, SubmitButton, Text } from '../../components';
import { useCallForm } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { StudentPicker } from './StudentPicker';

interface SeatSheetProps {
  seat: string;
  occupant: Student | undefined;
  onClose(): void;
}

function SeatChange({
  seat,
  occupant,
  student,
  onClose,
}: SeatSheetProps & { student: Student | null }) {
  const { t } = useWords();
  const kind = student
    ? occupant
      ? 'swap'
      : 'assign'
    : occupant
      ? 'free'
      : 'remove';
  const form = useCallForm(
    kind === 'remove' ? 'removeSeat' : 'assignSeat',
    { seat, studentId: student?.id, occupantId: occupant?.id },
    onClose,
  );
  return (
    <>
      <Text>
        {t(`seats.will.${kind}`, {
          replace: {
            seat,
            name: student?.name,
            occupant: occupant?.name,
            other: student?.seat ?? t('seats.none'),
          },
        })}
      </Text>
      <SubmitButton
        form={form}
        kind={student ? 'filled' : 'danger'}
        label={t(`seats.do.${kind}`)}
      />
    </>
  );
}

export function SeatSheet(props: SeatSheetProps) {
  const { t } = useWords();
  const { seat, occupant, onClose } = props;
  const [chosen, setChosen] = useState<Student | null>();
  return (
    <Sheet
      title={dotted(t('home.seat', { seat }), occupant?.name)}
      onClose={onClose}
    >
      {chosen === undefined ? (
        <>
          <PillButton
            kind="outlined"
            label={t(occupant ? 'seats.do.free' : 'seats.do.remove')}
            onPress={() => setChosen(null)}
          />
          <StudentPicker
            onPick={student =>
              student.id === occupant?.id ? onClose() : setChosen(student)
            }
          />
        </>
      ) : (
        <SeatChange {...props} student={chosen} />
      )}
    </Sheet>
  );
}
