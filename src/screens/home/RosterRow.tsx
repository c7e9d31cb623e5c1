import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/branch/model';
import { clockTimeAt, type IsoDate } from '../../../domain/common/calendar';
import { PersonRow, Text, WHEREABOUTS_TONE } from '../../components';
import { useBranch, usePresence } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

export interface RosterRowProps {
  student: Student;
  today: IsoDate;
  staleSince: number | null;
}

/** Memoized, so that a door event redraws its own row alone. */
export const RosterRow = memo(
  ({ student, today, staleSince }: RosterRowProps) => {
    const { t, date, duration } = useWords();
    const { navigate } = useNavigation();
    const { timezone } = useBranch();
    const { where, lastInAt, lastOutAt, attendance, studyMinutes, noExit } =
      usePresence(student, today, staleSince);
    const since = where === 'in' ? lastInAt : lastOutAt;
    const starts =
      student.enrolledOn > today &&
      t('roster.starts', { date: date(student.enrolledOn) });
    return (
      <PersonRow
        name={student.name}
        dot={starts ? undefined : WHEREABOUTS_TONE[where]}
        detail={dotted(
          student.seat,
          starts ||
            t(`roster.where.${where}`, {
              time: since && clockTimeAt(since, timezone),
            }),
        )}
        tag={
          attendance === 'late'
            ? { label: t('attendance.late'), tone: 'warning' }
            : null
        }
        onPress={() => navigate('StudentHome', { studentId: student.id })}
      >
        {where !== 'notArrived' && (
          <View style={styles.minutes}>
            <Text size="small" tone="muted">
              {duration(studyMinutes)}
            </Text>
            {noExit && (
              <Text size="tiny" tone="warning">
                {t('attendance.noExit')}
              </Text>
            )}
          </View>
        )}
      </PersonRow>
    );
  },
);

const styles = StyleSheet.create({ minutes: { alignItems: 'flex-end' } });
