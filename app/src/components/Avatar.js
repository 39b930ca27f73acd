import { initials } from '@maplehound/rules/names';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';
import { IconBadge } from './IconBadge';
import { Photo } from './Photo';
import { Text } from './Text';

/** A round `photo`. Falls back to the initials of `name`, or to a dog icon when there is no `name`. */
export function Avatar({ photo, name, size = 48 }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photo) return <Photo photo={photo} style={circle} />;
  if (!name) return <IconBadge icon="dog" tone="maple" size={size} />;
  return (
    <View aria-hidden style={[layout.centre, circle, { backgroundColor: colours.stone }]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
