import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, type Tone } from '../../themes';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row, Stack } from '../layout/Stack';
import { LinkedText } from '../texts/LinkedText';
import { Text } from '../texts/Text';

interface BubbleProps {
  /** On the member's own side of the room. */
  own: boolean;
  /** Who wrote it, where a side has several writers. */
  author?: string;
  text: string | null;
  /** The line under it, such as its time. */
  status: { icon?: IconName; tone?: Tone; text: string };
  /** Its attachment. */
  children?: ReactNode;
}

export function Bubble({ own, author, text, status, children }: BubbleProps) {
  const { accentFill, card } = useColors();
  return (
    <Stack gap="xs" style={[styles.line, own && styles.own]}>
      {author ? (
        <Text size="tiny" tone="muted">
          {author}
        </Text>
      ) : null}
      {children}
      {text ? (
        <View
          style={[styles.bubble, { backgroundColor: own ? accentFill : card }]}
        >
          <LinkedText tone={own ? 'onAccent' : undefined}>{text}</LinkedText>
        </View>
      ) : null}
      <Row gap="xs">
        {status.icon && (
          <Icon name={status.icon} tone={status.tone ?? 'muted'} size={14} />
        )}
        <Text size="tiny" tone={status.tone === 'danger' ? 'danger' : 'muted'}>
          {status.text}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '82%',
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    paddingVertical: space.xs,
  },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.lg,
  },
});
