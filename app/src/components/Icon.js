import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colours } from '../styles/theme';

/** A decorative icon. The parent control provides the accessibility label. */
export const Icon = ({ name, size = 22, colour = colours.primary }) => (
  <MaterialCommunityIcons name={name} size={size} color={colour} aria-hidden />
);
