import { StyleSheet } from 'react-native';
import { space, useColors } from '../../themes';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

export function OfflineBanner({ text }: { text: string }) {
  return (
    <Row
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColors().raised }]}
    >
      <Icon name="wifi-off" tone="warning" size={16} />
      <Text size="small">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    padding: space.sm,
    marginBottom: space.sm,
  },
});
