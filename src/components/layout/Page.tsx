import type { Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../themes';
import { PageFrame, useBottomSpace, type PageFrameProps } from './PageFrame';

interface PageProps extends PageFrameProps {
  centered?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls. */
export function Page({ centered, scrollRef, children, ...frame }: PageProps) {
  const bottomSpace = useBottomSpace();
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          centered && styles.centered,
          { paddingBottom: frame.footer ? space.md : bottomSpace },
        ]}
      >
        {children}
      </ScrollView>
    </PageFrame>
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
