import { Text as NativeText, StyleSheet } from 'react-native';
import { colours, fonts } from '../styles/theme';

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

export function Text({ variant = 'body', colour, centred, style, ...props }) {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.body, styles[variant], colour && { color: colour }, centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: {
    flexShrink: 1,
    maxWidth: '100%',
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 23,
    color: colours.text,
  },
  display: { fontFamily: fonts.display, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fonts.strong, fontSize: 22, lineHeight: 28, color: colours.primary },
  figure: { fontFamily: fonts.strong, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.strong },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  quiet: { fontSize: 14, lineHeight: 20, color: colours.quiet },
  caption: { fontSize: 12, lineHeight: 17, color: colours.quiet },
  centred: { textAlign: 'center' },
});
