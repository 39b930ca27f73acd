import { StyleSheet } from 'react-native';
import { colours, sizes, space } from './theme';

/** Shared flexbox styles. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  /** A space-between row that wraps on overflow. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  stack: { gap: space.m },
  tightStack: { gap: space.xs },
  centre: { alignItems: 'center', justifyContent: 'center' },
  /** Centres content at a maximum width of `sizes.content`. */
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  padded: { padding: space.l, gap: space.m },
  divider: { height: 1, backgroundColor: colours.divider },
});
