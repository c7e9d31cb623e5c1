import { createContext, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n';
import { radius, space, useColors } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { Notice } from '../states/Notice';
import { Text } from '../texts/Text';

export interface SheetProps {
  title: string;
  visible?: boolean;

  onClose(): void;
  /** Called once it has left the screen, on iOS. */
  onGone?(): void;
  children: ReactNode;
}

type Unsaved = 'typing' | 'saving' | null;

/** A form in a sheet tells it whether closing would lose typing. */
export const UnsavedContext = createContext<(unsaved: Unsaved) => void>(
  () => {},
);

export function Sheet({
  title,
  visible = true,
  onClose,
  onGone,
  children,
}: SheetProps) {
  const { t } = useWords();
  const { scrim, page, line } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [unsaved, setUnsaved] = useState<Unsaved>(null);
  // The question is part of the sheet, because iOS shows no second modal over it.
  const [asking, setAsking] = useState(false);
  const close = () => (unsaved ? setAsking(true) : onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible}
      onRequestClose={close}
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
          onPress={close}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.sheet, { backgroundColor: page, borderColor: line }]}
        >
          <Row style={styles.header}>
            <Text
              role="heading"
              size="heading"
              weight="bold"
              fill
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={close} />
          </Row>
          {asking && unsaved && (
            <View style={[styles.content, styles.question]}>
              <Notice tone="warning" text={t(`leaving.${unsaved}.title`)} />
              <Row>
                <PillButton
                  compact
                  kind="outlined"
                  label={t('common.notNow')}
                  onPress={() => setAsking(false)}
                />
                <PillButton
                  compact
                  kind="danger"
                  label={t(`leaving.${unsaved}.action`)}
                  onPress={onClose}
                />
              </Row>
            </View>
          )}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottom + space.lg },
            ]}
          >
            <UnsavedContext value={setUnsaved}>{children}</UnsavedContext>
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
  title: { paddingVertical: space.sm },
  question: { paddingBottom: space.md },
  content: { paddingHorizontal: space.lg, gap: space.md },
});
