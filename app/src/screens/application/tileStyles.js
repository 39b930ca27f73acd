import { StyleSheet } from 'react-native';
import { cardShadow, colours, radii, sizes, space } from '../../styles/theme';

/** Shared by the tiles of the photo grid. */
export const tileStyles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: cardShadow,
  },
  image: { width: '100%', aspectRatio: 3 / 2 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touch,
    paddingLeft: space.s,
  },
});
