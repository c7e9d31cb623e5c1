import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT, TAB_BAR_RISE } from '../../constants';
import { space, useColors } from '../../themes';
import { OfflineBanner } from '../states/OfflineBanner';
import { Stack } from './Stack';

/** The room to leave under a page's last part, clear of the home bar and the tab bar. */
export function useBottomSpace() {
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    useSafeAreaInsets().bottom +
    space.md +
    (underTabBar ? TAB_BAR_HEIGHT + TAB_BAR_RISE : 0)
  );
}

export interface PageGroundProps {
  header?: ReactNode;
  /** The offline banner's text, while there is one. */
  banner?: string | null;
  children?: ReactNode;
}

/** Fills the screen, clear of the notch. */
export function PageGround({ header, banner, children }: PageGroundProps) {
  return (
    <Stack
      fill
      style={{
        backgroundColor: useColors().page,
        paddingTop: useSafeAreaInsets().top,
      }}
    >
      {header}
      {banner ? <OfflineBanner text={banner} /> : null}
      {children}
    </Stack>
  );
}

export function PageFooter({
  tinted,
  children,
}: {
  tinted?: boolean;
  children: ReactNode;
}) {
  const { page, tabBar } = useColors();
  return (
    <Stack
      gap="sm"
      style={[
        styles.footer,
        {
          backgroundColor: tinted ? tabBar : page,
          paddingBottom: useBottomSpace(),
        },
      ]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
