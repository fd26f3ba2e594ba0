import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { keepRowsInOrder } from '../services/focus';

/** In a browser its place becomes `data-row`, by which the focus finds its way. */
function Row({ index, ...props }: ViewProps & { index: number }): ReactElement {
  return <View {...props} {...{ dataSet: { row: index } }} />;
}

/** A long list, newest first, of which only the rows in view are drawn. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  useEffect(() => keepRowsInOrder(), []);
  return (
    <FlashList
      CellRendererComponent={Row}
      // A new row should appear at the top, not above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
