import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet, View } from 'react-native';
import { useShowDialog } from '../context/DialogHost';
import { useRuntime } from '../context/runtime';
import { useIsWide } from '../hooks/device';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';
import { isWalkOpen } from '../tracking/tracker';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { RoleGuard } from './RoleGuard';
import { Sidebar } from './Sidebar';
import { STACK_ROUTES } from './stackRoutes';

const Stack = createStackNavigator();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colours.primary, background: colours.page },
};
// Without `flex: 1` a stack card grows to its content on the web, and does not scroll.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { formatter: () => 'Maplehound' };

function Shell({ state, children }) {
  useLiveUpdates();
  const isWide = useIsWide();
  return (
    <View style={styles.shell}>
      {isWide && <Sidebar tabsRoute={state.routes[0]} />}
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </View>
  );
}

export function AppNavigator() {
  const { tracker, consumeLaunchUrl } = useRuntime();
  const navigationRef = useNavigationContainerRef();
  const showDialog = useShowDialog();

  function reopenTrackedWalk() {
    const walk = tracker.trackedWalk.get();
    if (isWalkOpen(walk) && navigationRef.getCurrentRoute().name === 'Home')
      navigationRef.navigate('Walk', { id: walk.bookingId });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={{ ...linking, getInitialURL: consumeLaunchUrl }}
      documentTitle={DOCUMENT_TITLE}
      onReady={reopenTrackedWalk}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        // A dialog must not outlive the screen that it asks about.
        screenListeners={{ focus: () => showDialog(null) }}
        layout={(props) => <Shell {...props} />}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(STACK_ROUTES).map(([name, { component, role }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={({ children }) => <RoleGuard role={role}>{children}</RoleGuard>}
            getId={({ params }) => params?.id ?? params?.bookingId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' } });
