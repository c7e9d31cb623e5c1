import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT, TAB_BAR_RISE } from '../../constants';
import { space, useColors } from '../../themes';
import { OfflineBanner } from '../states/OfflineBanner';

export interface PageFrameProps {
  header?: ReactNode;
  /** The offline banner's text, while there is one. */
  banner?: string | null;
  /** Stays above the keyboard and the tab bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The room to leave under a page's last part, clear of the home bar and the tab bar. */
export function useBottomSpace() {
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    useSafeAreaInsets().bottom +
    space.md +
    (underTabBar ? TAB_BAR_HEIGHT + TAB_BAR_RISE : 0)
  );
}

export function PageFrame({
  header,
  banner,
  footer,
  children,
}: PageFrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = useBottomSpace();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: useColors().page, paddingTop: top },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.fill}
      >
        {header}
        {banner ? <OfflineBanner text={banner} /> : null}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm },
});
