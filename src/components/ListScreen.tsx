import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '~/theme/metrics';

import { Column } from './Column';
import { ScreenFrame, useContentWidthStyle, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props<Item> extends Pick<ScreenFrameProps, 'back'>, ScreenHeaderProps {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
  /** Shown between the title and the items. */
  children?: ReactNode;
}

/** A screen for a list without an upper bound: only the visible items are rendered. */
export function ListScreen<Item>(props: Props<Item>) {
  const { back, items, getItemKey, renderItem, emptyState, onEndReached, children, ...header } =
    props;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScreenFrame back={back}>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[useContentWidthStyle(), styles.content, { paddingBottom }]}
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          <Column gap="sm">
            <ScreenHeader {...header} />
            {children}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
