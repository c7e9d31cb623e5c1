import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes';
import { Loaded, type Loadable } from '../states/Loaded';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { useBottomSpace } from './PageParts';

interface ListPageProps<T>
  extends
    Omit<PageFrameProps, 'children'>,
    Pick<
      FlashListProps<T>,
      'renderItem' | 'onEndReached' | 'numColumns' | 'getItemType'
    > {
  /** What the items come from, for the loading and error states. */
  source: Loadable<unknown>;
  items: T[] | undefined;
  /** Scrolls with the list, above its first item. */
  top?: ReactNode;
  empty: ReactElement;
  /** Leaves a gap between items, as cards need. */
  spaced?: boolean;
}

const Gap = () => <View style={styles.gap} />;
const idOf = ({ id }: { id: string }) => id;

/** A screen that is one long list. Only the rows in view are drawn. */
export function ListPage<T extends { id: string }>({
  header,
  banner,
  footer,
  source,
  items,
  top,
  empty,
  spaced,
  ...list
}: ListPageProps<T>) {
  const bottomSpace = useBottomSpace();
  return (
    <PageFrame header={header} banner={banner} footer={footer}>
      <FlashList
        {...list}
        data={items}
        keyExtractor={idOf}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: footer ? space.md : bottomSpace,
        }}
        ItemSeparatorComponent={spaced ? Gap : undefined}
        ListHeaderComponent={top ? <View style={styles.top}>{top}</View> : null}
        ListEmptyComponent={<Loaded source={source}>{() => empty}</Loaded>}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  top: { gap: space.md, paddingBottom: space.md },
  gap: { height: space.md },
});
