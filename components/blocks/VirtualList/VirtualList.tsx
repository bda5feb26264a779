import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import type {ViewStyle} from 'react-native';
import {GUTTER} from '@/utils/theme/tokens';

export const TAB_CONTENT_STYLE: ViewStyle = {paddingHorizontal: GUTTER, paddingBottom: GUTTER};

// By default FlashList scrolls to keep the first row in place when a row is inserted above it.
const KEEP_SCROLL_OFFSET = {disabled: true};

export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={TAB_CONTENT_STYLE}
      {...listProps}
    />
  );
}
