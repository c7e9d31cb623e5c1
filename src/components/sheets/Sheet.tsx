import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n';
import { radius, space, useColors } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

export interface SheetProps {
  title: string;
  visible?: boolean;
  /** Holds typed text, so a stray tap outside does not close it. */
  holding?: boolean;
  onClose(): void;
  /** Called once it has left the screen, on iOS. */
  onGone?(): void;
  children: ReactNode;
}

export function Sheet({
  title,
  visible = true,
  holding,
  onClose,
  onGone,
  children,
}: SheetProps) {
  const { t } = useWords();
  const { scrim, page, line } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: scrim, paddingTop: top + space.xl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={holding}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.sheet, { backgroundColor: page, borderColor: line }]}
        >
          <Row style={styles.header}>
            <Text role="heading" size="heading" weight="bold" fill>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottom + space.lg },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  content: { paddingHorizontal: space.lg, gap: space.md },
});
