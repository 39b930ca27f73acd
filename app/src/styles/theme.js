import { colours, paints, tones } from '@maplehound/rules/brand';
import { MD3LightTheme, configureFonts } from 'react-native-paper';

export { colours, paints, tones };

export const fonts = {
  regular: 'Jost_400Regular',
  strong: 'Jost_600SemiBold',
  display: 'PlayfairDisplay_600SemiBold',
};
export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radii = { control: 8, card: 12, pill: 20 };
export const sizes = { control: 48, touch: 44, content: 800, wide: 900 };
export const cardShadow = `0 1px 2px ${colours.shadow}`;

const createColourRole = (name, colour, container) => {
  const Name = name[0].toUpperCase() + name.slice(1);
  return {
    [name]: colour,
    [`on${Name}`]: colours.onDark,
    [`${name}Container`]: container,
    [`on${Name}Container`]: colours.text,
  };
};

// Every colour is overridden, because Paper's defaults are purple.
export const paperTheme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...createColourRole('primary', colours.primary, colours.green),
    ...createColourRole('secondary', colours.secondary, colours.blue),
    ...createColourRole('tertiary', colours.maple, colours.cream),
    ...createColourRole('error', colours.error, tones.bad.background),
    background: colours.page,
    onBackground: colours.text,
    surface: colours.card,
    onSurface: colours.text,
    surfaceVariant: colours.stone,
    onSurfaceVariant: colours.quiet,
    surfaceDisabled: colours.stone,
    onSurfaceDisabled: tones.over.foreground,
    outline: colours.inputBorder,
    outlineVariant: colours.divider,
    inverseSurface: colours.text,
    inverseOnSurface: colours.onDark,
    inversePrimary: colours.green,
    shadow: colours.text,
    scrim: colours.text,
    backdrop: colours.scrim,
    elevation: {
      level0: 'transparent',
      ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colours.card])),
    },
  },
};
