import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '../../themes';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

const ICONS = {
  muted: 'info',
  accent: 'circle-check',
  warning: 'triangle-alert',
  danger: 'circle-alert',
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof ICONS;
  children?: ReactNode;
}

export function Notice({ text, tone = 'muted', children }: NoticeProps) {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      style={[styles.notice, { backgroundColor: useColors().card }]}
    >
      <Icon name={ICONS[tone]} tone={tone} size={20} />
      <Text size="small" fill>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.field },
});
