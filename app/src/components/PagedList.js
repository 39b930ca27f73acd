import { layout } from '../styles/layout';
import { InfiniteList } from './InfiniteList';
import { QueryState, hasData } from './QueryState';
import { Spinner } from './Spinner';
import { Strip } from './Strip';

const loadNextPage = (query) =>
  query.hasNextPage && query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });

/** Renders the loading, offline or error state of the next page of `query`, if it is in one. */
export function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <Spinner size="small" />;
  if (query.hasNextPage && query.isPaused)
    return (
      <Strip tone="warning" icon="cloud-off-outline">
        Connect to see more.
      </Strip>
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <Strip tone="warning" actions={[{ label: 'Try again', onPress: () => loadNextPage(query) }]}>
      We couldn’t load more.
    </Strip>
  );
}

/** An infinite list for a `usePagedQuery` result. Render it in a Screen with `scroll={false}`. */
export const PagedList = ({ query, empty, ...props }) => (
  <InfiniteList
    data={hasData(query) ? query.data : []}
    // The error footer changes the content's height, which fires this again.
    onEndReached={() => !query.isFetchNextPageError && loadNextPage(query)}
    empty={<QueryState query={query}>{() => empty}</QueryState>}
    footer={query.hasNextPage ? <NextPageStatus query={query} /> : null}
    contentContainerStyle={[layout.column, layout.padded]}
    {...props}
  />
);
