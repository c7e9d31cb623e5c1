import { StyleSheet } from 'react-native';
import { space } from '../../themes';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" size="small" tone="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.xs } });
