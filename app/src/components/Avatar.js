import { initials } from '@maplehound/rules/names';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';
import { IconBadge } from './IconBadge';
import { Photo } from './Photo';
import { Text } from './Text';

function Placeholder({ name, size }) {
  if (!name) return <IconBadge icon="dog" tone="maple" size={size} />;
  return (
    <Text variant="strong" allowFontScaling={false} style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}>
      {initials(name)}
    </Text>
  );
}

/** A round `photo`. If it is missing or not loaded, shows the initials of `name`, or a dog icon with no `name`. */
export function Avatar({ photo, name, size = 48 }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[layout.centre, circle, Boolean(name) && styles.initials]}>
      <Placeholder name={name} size={size} />
      {photo && <Photo photo={photo} style={[circle, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { backgroundColor: colours.stone },
  photo: { position: 'absolute', backgroundColor: 'transparent' },
});
