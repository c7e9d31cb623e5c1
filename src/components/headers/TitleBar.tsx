import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n';
import { space, TOUCH_SIZE } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

interface TitleBarProps {
  title?: string;
  action?: ReactNode;
  /** Takes the title's place. */
  children?: ReactNode;
}

/** A centered title with a back arrow. */
export function TitleBar({ title, action, children }: TitleBarProps) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {children ?? (
        <Text
          role="heading"
          size="heading"
          weight="bold"
          numberOfLines={1}
          centered
          fill
        >
          {title}
        </Text>
      )}
      <Row style={[styles.action, !children && styles.counterweight]}>
        {action}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: space.xs },
  action: { paddingRight: space.sm },
  counterweight: { minWidth: TOUCH_SIZE },
});
