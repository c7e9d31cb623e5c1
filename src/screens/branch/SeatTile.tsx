import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Whereabouts } from '../../../domain/attendance/presence';
import type { Student } from '../../../domain/branch/model';
import { Icon, Text, Touchable } from '../../components';
import { useWords } from '../../i18n';
import { radius, space, useColors } from '../../themes';
import { dotted, givenName } from '../../utils';

interface SeatTileProps {
  label: string;
  student: Student | undefined;
  where: Whereabouts;
  onPress(label: string, student: Student | undefined): void;
}

export const SEAT_COLUMNS = 4;

/** A seat, lit while its student is in the room. */
export const SeatTile = memo(
  ({ label, student, where, onPress }: SeatTileProps) => {
    const { t } = useWords();
    const { accentFill, card, page, line } = useColors();
    const lit = where === 'in';
    return (
      <Touchable
        label={dotted(
          label,
          student
            ? dotted(student.name, t(`whereabouts.${where}`))
            : t('seats.free'),
        )}
        onPress={() => onPress(label, student)}
        style={[
          styles.tile,
          lit
            ? {
                backgroundColor: accentFill,
                borderColor: accentFill,
                boxShadow: `0 0 8px ${accentFill}80`,
              }
            : { backgroundColor: student ? card : page, borderColor: line },
        ]}
      >
        <Icon
          name={lit ? 'user' : where === 'out' ? 'door-open' : 'armchair'}
          size={18}
          tone={lit ? 'onAccent' : 'muted'}
        />
        <Text
          size="small"
          weight="bold"
          tone={lit ? 'onAccent' : 'text'}
          centered
        >
          {label}
        </Text>
        <Text size="tiny" tone={lit ? 'onAccent' : 'muted'} numberOfLines={1}>
          {student ? givenName(student.name) : t('seats.free')}
        </Text>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    margin: space.xs,
    padding: space.xs,
    paddingTop: space.sm,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
