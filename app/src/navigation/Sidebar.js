import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { Wordmark } from '../components/Wordmark';
import { useMe } from '../hooks/account';
import { layout } from '../styles/layout';
import { colours, radii, sizes, space } from '../styles/theme';
import { RoleSwitch } from './RoleSwitch';
import { useTabs } from './tabRoutes';
import { useOpenTab } from './useOpenTab';

/** Replaces the bottom tabs on a wide screen. `tabsRoute` is the stack's 'Tabs' route. */
export function Sidebar({ tabsRoute }) {
  const me = useMe();
  const tabs = useTabs();
  const openTab = useOpenTab();
  const activeName = getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home';

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <Wordmark />
      <RoleSwitch />
      <View role="tablist" aria-orientation="vertical" style={[layout.fill, layout.tightStack]}>
        {tabs.map(({ name, label, icon, Badge }) => {
          const isActive = name === activeName;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => openTab(name)}
              style={[layout.row, styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={icon} size={24} colour={isActive ? colours.onDark : colours.primary} />
              <Text
                variant={isActive ? 'strong' : 'body'}
                colour={isActive ? colours.onDark : colours.text}
                style={layout.fill}
              >
                {label}
              </Text>
              {Badge && <Badge />}
            </Tappable>
          );
        })}
      </View>
      <View style={layout.row}>
        <Avatar photo={me.photo} name={me.displayName} size={40} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>
            {me.displayName}
          </Text>
          <Text variant="quiet">{me.city}</Text>
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: 256,
    gap: space.xl,
    paddingVertical: space.l,
    paddingHorizontal: space.l,
    backgroundColor: colours.card,
    borderRightWidth: 1,
    borderColor: colours.divider,
  },
  tab: { minHeight: sizes.control, paddingHorizontal: space.m, borderRadius: radii.control },
  activeTab: { backgroundColor: colours.primary },
});
