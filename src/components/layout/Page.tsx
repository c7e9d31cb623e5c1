import { useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../themes';
import type { PageFrameProps } from './PageFrame';
import { PageFooter, PageGround, useBottomSpace } from './PageParts';

export type PageScroller = KeyboardAwareScrollViewRef;

interface PageProps extends PageFrameProps {
  centered?: boolean;
  scrollRef?: Ref<PageScroller>;
}

/** A screen whose content scrolls. The field being typed in stays above the keyboard and the footer. */
export function Page({
  centered,
  scrollRef,
  footer,
  children,
  ...ground
}: PageProps) {
  const bottomSpace = useBottomSpace();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <PageGround {...ground}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          centered && styles.centered,
          { paddingBottom: footer ? space.md : bottomSpace },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          <PageFooter>{footer}</PageFooter>
        </KeyboardStickyView>
      ) : null}
    </PageGround>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    gap: space.md,
  },
  centered: { justifyContent: 'center', paddingHorizontal: space.xl },
});
