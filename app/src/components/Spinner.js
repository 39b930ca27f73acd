import { ActivityIndicator } from 'react-native';
import { colours } from '../styles/theme';

export const Spinner = ({ size = 'large', colour = colours.primary, style }) => (
  <ActivityIndicator aria-label="Loading" size={size} color={colour} style={style} />
);
