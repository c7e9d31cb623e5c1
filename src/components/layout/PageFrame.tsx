import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageFooter, PageGround, type PageGroundProps } from './PageParts';

export interface PageFrameProps extends PageGroundProps {
  /** Stays above the keyboard and the tab bar. */
  footer?: ReactNode;
}

/** A screen whose content shrinks to make room for the keyboard. */
export function PageFrame({
  footer,
  tintedFooter,
  children,
  ...ground
}: PageFrameProps & { tintedFooter?: boolean }) {
  return (
    <PageGround {...ground}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-useSafeAreaInsets().bottom}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <PageFooter tinted={tintedFooter}>{footer}</PageFooter>
        ) : null}
      </KeyboardAvoidingView>
    </PageGround>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
