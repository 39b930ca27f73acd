import { colours, tones } from '../../styles/theme';

/** A day whose mark has `isLocked` cannot be pressed, and keeps its colours inside a selected range. */
export const DAY_MARKS = {
  open: { label: 'Available', ...tones.good },
  closed: {
    label: 'Unavailable',
    foreground: colours.quiet,
    background: 'transparent',
    hasStrikethrough: true,
  },
  blocked: { label: 'Blocked', ...tones.over, hasStrikethrough: true },
  booked: { label: 'Booked', foreground: colours.onDark, background: tones.info.foreground, isLocked: true },
};
