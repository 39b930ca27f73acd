import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout } from '../styles/layout';
import { radii, sizes, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS = {
  info: 'lightbulb-on-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
  good: 'check-circle-outline',
};

/** An inline alert. `actions` is a list of `{ label, onPress }`. `flush` removes the corner radius. */
export function Strip({ tone = 'info', icon = ICONS[tone], flush, actions = [], children }) {
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'bad' && Children.toArray(children).join(''));
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.strip, { backgroundColor: background }, !flush && styles.rounded]}
    >
      <Icon name={icon} size={20} colour={foreground} />
      <Text variant="quiet" colour={foreground} style={[layout.fill, styles.text]}>
        {children}
      </Text>
      {actions.map(({ label, onPress }) => (
        <Tappable key={label} onPress={() => onPress()} style={[layout.centre, styles.action]}>
          <Text variant="label" colour={foreground}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingHorizontal: space.l },
  rounded: { borderRadius: radii.control },
  text: { paddingVertical: space.m },
  action: { minHeight: sizes.touch, minWidth: sizes.touch },
});
