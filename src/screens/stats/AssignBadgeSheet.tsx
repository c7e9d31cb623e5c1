import { useState } from 'react';
import type { TerminalEvent } from '../../../domain/attendance/model';
import type { Student } from '../../../domain/branch/model';
import { Chips, Sheet, SubmitButton, Text } from '../../components';
import { useBranch, useCallForm } from '../../hooks';
import { useWords } from '../../i18n';
import { StudentPicker } from '../branch/StudentPicker';

interface AssignBadgeSheetProps {
  /** One badge's held events, oldest first. */
  events: TerminalEvent[];
  onClose(): void;
}

function Assignment({
  events,
  student,
  onClose,
}: AssignBadgeSheetProps & { student: Student }) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch();
  const form = useCallForm(
    'assignHeldBadge',
    { studentId: student.id, eventId: events[0]!.id },
    onClose,
  );
  return (
    <>
      <Text>
        {t('review.assignBody', { name: student.name, old: student.badge })}
      </Text>
      <Chips
        {...form.field('eventId')}
        label={t('review.countFrom')}
        options={events.map(({ id, at }) => ({
          value: id,
          label: dateAndTime(at, timezone),
        }))}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}

export function AssignBadgeSheet(props: AssignBadgeSheetProps) {
  const { t } = useWords();
  const [student, setStudent] = useState<Student>();
  return (
    <Sheet
      title={t('review.badge', { badge: props.events[0]!.badge })}
      onClose={props.onClose}
    >
      {student ? (
        <Assignment {...props} student={student} />
      ) : (
        <StudentPicker onPick={setStudent} />
      )}
    </Sheet>
  );
}
