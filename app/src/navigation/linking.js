import { getStateFromPath } from '@react-navigation/native';
import { STACK_ROUTES } from './stackRoutes';
import { TAB_ROUTES } from './tabRoutes';

const toPathConfig = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** Parses `path`, and focuses the linked route's `parentTab` beneath it, so that Back opens that tab. */
function getStateWithParentTab(path, config) {
  const state = getStateFromPath(path, config);
  const [tabsRoute, linkedRoute] = state?.routes ?? [];
  const parentTab = STACK_ROUTES[linkedRoute?.name]?.parentTab;
  if (!parentTab) return state;
  return { ...state, routes: [{ ...tabsRoute, state: { routes: [{ name: parentTab }] } }, linkedRoute] };
}

/** Maps URL paths to screens, for deep links, links in e-mail and the browser's address bar. */
export const linking = {
  prefixes: ['maplehound://'],
  getStateFromPath: getStateWithParentTab,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: toPathConfig(TAB_ROUTES) }, ...toPathConfig(STACK_ROUTES) },
  },
};
