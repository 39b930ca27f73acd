import { StyleSheet, TextInput } from 'react-native';
import { colours, fonts, radii, sizes, space } from '../../styles/theme';

export const TextBox = ({ label, invalid, style, ...props }) => (
  <TextInput
    aria-label={label}
    aria-invalid={invalid}
    placeholderTextColor={colours.quiet}
    cursorColor={colours.primary}
    style={[styles.box, props.multiline && styles.tall, invalid && styles.invalid, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.control,
    outlineColor: colours.primary,
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  tall: { minHeight: 96, paddingVertical: space.m, textAlignVertical: 'top' },
  invalid: { borderColor: colours.error, outlineColor: colours.error },
});
