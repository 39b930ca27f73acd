import { StyleSheet, View } from 'react-native';
import { colours, space } from '../styles/theme';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** The empty or error state of a list. `action` holds the props of its Button. */
export const EmptyState = ({ icon, tone, title, text, action }) => (
  <View style={styles.empty}>
    <IconBadge icon={icon} tone={tone} size={88} />
    <Text variant="heading" centred>
      {title}
    </Text>
    <Text centred colour={colours.quiet}>
      {text}
    </Text>
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: space.s,
    paddingVertical: 32,
    paddingHorizontal: space.l,
  },
  action: { minWidth: 180, marginTop: space.s },
});
