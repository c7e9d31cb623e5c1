import { StyleSheet, View } from 'react-native';
import type { Attendance } from '../../../domain/attendance/model';
import { radius, useColors } from '../../themes';
import { ATTENDANCE_TONE } from './tones';

/** A dot, a square or a ring, so that color is not the only difference. */
export function AttendanceMark({
  attendance,
}: {
  attendance?: Attendance | null;
}) {
  const colors = useColors();
  const color = attendance ? colors[ATTENDANCE_TONE[attendance]] : colors.card;
  return (
    <View
      style={[
        styles.mark,
        { borderColor: color },
        attendance !== 'absent' && { backgroundColor: color },
        attendance === 'late' && styles.square,
        !attendance && styles.none,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: 9, height: 9, borderWidth: 2, borderRadius: radius.pill },
  square: { borderRadius: 1 },
  none: { opacity: 0 },
});
