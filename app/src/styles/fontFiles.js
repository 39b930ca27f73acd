// Single weights and one icon set. Importing from a package's root would bundle all of it.
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontFiles = {
  Jost_400Regular,
  Jost_600SemiBold,
  PlayfairDisplay_600SemiBold,
  ...MaterialCommunityIcons.font,
};
