import { View } from 'react-native';
import { layout } from '../styles/layout';
import { radii, tones } from '../styles/theme';
import { Icon } from './Icon';

/** An icon on a tinted circle, or a rounded square. */
export function IconBadge({ icon, tone = 'olive', size = 44, square }) {
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        layout.centre,
        { width: size, height: size, borderRadius: square ? radii.card : size / 2, backgroundColor: ground },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} colour={ink} />
    </View>
  );
}
