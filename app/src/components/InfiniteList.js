import { FlatList } from 'react-native';
import { layout } from '../styles/layout';
import { refreshControl } from './refreshControl';

/** A list that calls `onEndReached` shortly before its end. `data` and `keyExtractor` are as in FlatList. */
export const InfiniteList = ({ renderRow, header, empty, footer, ...props }) => (
  <FlatList
    renderItem={({ item, index }) => renderRow(item, index)}
    onEndReachedThreshold={1.5}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={layout.stack}
    ListEmptyComponent={empty}
    ListFooterComponent={footer}
    refreshControl={refreshControl}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);
