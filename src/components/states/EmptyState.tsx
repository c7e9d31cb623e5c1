import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '../../themes';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'muted',
  title,
  hint,
  children,
}: EmptyStateProps) {
  return (
    <Stack gap="md" style={styles.frame}>
      <View style={[styles.disc, { backgroundColor: useColors().card }]}>
        <Icon name={icon} tone={tone} size={32} />
      </View>
      <Stack gap="xs">
        <Text size="heading" weight="medium" centered>
          {title}
        </Text>
        {hint ? (
          <Text tone="muted" centered>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.xxl, paddingHorizontal: space.sm },
  disc: {
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
