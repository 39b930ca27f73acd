import { View } from 'react-native';
import { layout } from '../styles/layout';
import { radii, tones } from '../styles/theme';
import { Icon } from './Icon';

/** An icon on a tinted circle, or a rounded square. */
export function IconBadge({ icon, tone = 'olive', size = 44, square }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        layout.centre,
        {
          width: size,
          height: size,
          borderRadius: square ? radii.card : size / 2,
          backgroundColor: background,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} colour={foreground} />
    </View>
  );
}
