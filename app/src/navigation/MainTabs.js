import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsWide } from '../hooks/device';
import { layout } from '../styles/layout';
import { BottomTabs } from './BottomTabs';
import { useTabs } from './tabRoutes';
import { useLinkedTabRole } from './useLinkedTabRole';

const Tabs = createBottomTabNavigator();

// An unfocused tab stays mounted. `inert` removes its controls from the browser's focus order.
const TabScene = ({ children }) => (
  <View inert={!useIsFocused()} style={layout.fill}>
    {children}
  </View>
);

export function MainTabs({ route }) {
  const tabs = useTabs();
  const isWide = useIsWide();
  const isSwitchingRole = useLinkedTabRole(route);
  if (isSwitchingRole) return null;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) =>
        !isWide && <BottomTabs activeName={state.routes[state.index].name} onSelect={navigation.navigate} />
      }
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
