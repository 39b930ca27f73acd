import { StyleSheet } from 'react-native';
import { isAccessDenied } from '../utils/isAccessDenied';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export const hasData = (query) => query.data !== undefined && !isAccessDenied(query);

/** Renders `children(data)`, or the loading, offline or error state of `query`. */
export function QueryState({ query, children }) {
  if (hasData(query)) return children(query.data);
  if (isAccessDenied(query))
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title="This isn’t available"
        text={query.error.message}
      />
    );
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="You’re offline"
        text="This will load as soon as you’re connected."
      />
    );
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="That didn’t load"
        text={query.error.message}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return <Spinner style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 48 } });
