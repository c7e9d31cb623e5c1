import { StyleSheet } from 'react-native';
import { dayOfMonth, type IsoDate } from '../../../domain/common/calendar';
import { radius, useColors, type Tone } from '../../themes';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Text } from '../texts/Text';

interface DayTileProps extends TouchableProps {
  date: IsoDate;
  /** A word under the number. */
  note?: string;
  noteTone?: Tone;
  look: 'greyed' | 'open' | 'selected';
}

export function DayTile({
  date,
  // An empty line keeps the number level with its neighbors'.
  note = '\u00A0',
  noteTone = 'muted',
  look,
  ...touch
}: DayTileProps) {
  const { card, accentFill, page } = useColors();
  const backgroundColor = { greyed: page, open: card, selected: accentFill }[
    look
  ];
  const tone = (
    { greyed: 'muted', open: 'text', selected: 'onAccent' } as const
  )[look];
  return (
    <Touchable {...touch} style={[styles.tile, { backgroundColor }]}>
      <Text
        weight={look === 'greyed' ? 'regular' : 'bold'}
        tone={tone}
        maxFontSizeMultiplier={1.3}
      >
        {dayOfMonth(date)}
      </Text>
      <Text
        size="tiny"
        tone={look === 'selected' ? tone : noteTone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.note}
      >
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  note: { maxWidth: '100%', letterSpacing: -0.4 },
});
