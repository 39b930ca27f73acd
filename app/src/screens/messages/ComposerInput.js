import { Platform, StyleSheet } from 'react-native';
import { TextBox } from '../../components/forms/TextBox';
import { useIsWide } from '../../hooks/device';
import { sizes, space } from '../../styles/theme';

/** A multiline input that grows with its text. In a wide browser, Enter calls `onSubmit` and Shift+Enter adds a line. */
export function ComposerInput({ value, onChangeText, onSubmit }) {
  const isWide = useIsWide();

  function submitOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (!isWide || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextBox
      label="Your message"
      placeholder="Write a message"
      multiline
      value={value}
      onChangeText={onChangeText}
      style={styles.input}
      {...Platform.select({ web: { rows: 1, onKeyPress: submitOnEnter } })}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 132,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: sizes.touch / 2,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
