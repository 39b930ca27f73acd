import { STACK_ROUTES } from './stackRoutes';
import { TAB_ROUTES } from './tabRoutes';

const toPathConfig = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

/** Maps URL paths to screens, for deep links, links in e-mail and the browser's address bar. */
export const linking = {
  prefixes: ['maplehound://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: toPathConfig(TAB_ROUTES) }, ...toPathConfig(STACK_ROUTES) },
  },
};
