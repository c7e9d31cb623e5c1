import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="xs" spread wrap>
      <Text>{label}</Text>
      <Text tone="muted" selectable>
        {value}
      </Text>
    </Row>
  );
}
