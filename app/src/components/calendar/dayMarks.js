import { colours, tones } from '../../styles/theme';

/** A day whose mark has `isLocked` cannot be pressed, and keeps its colours inside a selected range. */
export const DAY_MARKS = {
  open: { label: 'Available', ...tones.good },
  closed: { label: 'Unavailable', ink: colours.quiet, ground: 'transparent', hasStrikethrough: true },
  blocked: { label: 'Blocked', ...tones.over, hasStrikethrough: true },
  booked: { label: 'Booked', ink: colours.onDark, ground: tones.info.ink, isLocked: true },
};
