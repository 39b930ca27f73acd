import { FlatList } from 'react-native';
import { layout } from '../styles/layout';
import { QueryState, hasData } from './QueryState';
import { Spinner } from './Spinner';

/** An infinite list for a `usePagedQuery` result. Render it in a Screen with `scroll={false}`. */
export const PagedList = ({ query, renderRow, header, empty, ...props }) => (
  <FlatList
    data={hasData(query) ? query.data : []}
    renderItem={({ item, index }) => renderRow(item, index)}
    onEndReached={() =>
      query.hasNextPage && query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage })
    }
    ListHeaderComponent={header}
    ListHeaderComponentStyle={layout.stack}
    ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
    ListFooterComponent={query.isFetchingNextPage ? <Spinner size="small" /> : null}
    contentContainerStyle={[layout.column, layout.padded]}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);
