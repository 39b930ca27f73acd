import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';
import { useTabs } from './tabRoutes';

export function BottomTabs({ activeName, onSelect }) {
  const tabs = useTabs();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, Badge }) => {
        const isActive = name === activeName;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View style={[layout.centre, styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={icon} size={24} colour={isActive ? colours.primary : colours.onDark} />
            </View>
            <Text variant="caption" colour={colours.onDark} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
            {Badge && <Badge style={styles.badge} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colours.primary },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
  indicator: { width: 56, height: 30, borderRadius: 15, backgroundColor: colours.primary },
  activeIndicator: { backgroundColor: colours.green },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
});
