import { Screen } from '../../components/Screen';
import { useCities } from '../../hooks/account';
import { useApplication } from '../../hooks/applications';

/** Renders `children({ status, listing })` once the application and the cities have loaded. */
export function ApplicationLoader({ title, children }) {
  const applicationQuery = useApplication();
  const citiesQuery = useCities();
  const pendingQuery = [applicationQuery, citiesQuery].find((query) => !query.data);
  return pendingQuery ? <Screen title={title} query={pendingQuery} /> : children(applicationQuery.data);
}
