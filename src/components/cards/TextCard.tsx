import type { Tone } from '../../themes';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { Card } from './Card';

export function TextCard({
  title,
  text,
  edge,
}: {
  title: string;
  text: string;
  edge?: Tone;
}) {
  return (
    <Card edge={edge}>
      <Stack gap="xs">
        <Text role="heading" weight="bold">
          {title}
        </Text>
        <Text tone="muted">{text}</Text>
      </Stack>
    </Card>
  );
}
