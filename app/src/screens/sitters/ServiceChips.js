import { SERVICES } from '@maplehound/rules/words';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { layout } from '../../styles/layout';

export const ServiceChips = ({ serviceTypes, value, onChange }) => (
  <View role="radiogroup" aria-label="Service" style={layout.wrap}>
    {serviceTypes.map((type) => (
      <Chip
        key={type}
        label={SERVICES[type].label}
        selected={type === value}
        onPress={() => onChange(type)}
      />
    ))}
  </View>
);
