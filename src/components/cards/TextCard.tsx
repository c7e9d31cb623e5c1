import type { ReactNode } from 'react';
import type { Tone } from '../../themes';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { Card } from './Card';

export function TextCard({
  title,
  text,
  edge,
  children,
}: {
  title: string;
  text: string;
  edge?: Tone;
  children?: ReactNode;
}) {
  return (
    <Card edge={edge}>
      <Stack gap="xs">
        <Text role="heading" weight="bold">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </Stack>
      {children}
    </Card>
  );
}
