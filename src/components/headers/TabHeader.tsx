import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../themes';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

interface TabHeaderProps {
  title?: string;
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <Row style={styles.header}>
      {title ? (
        <Text role="heading" size="title" weight="bold" numberOfLines={1} fill>
          {title}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: space.lg, paddingTop: space.sm },
});
