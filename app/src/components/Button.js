import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { colours, fonts, radii, sizes, space } from '../styles/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const MODES = { filled: 'contained', outlined: 'outlined', plain: 'text' };
const renderSpinner = ({ color }) => <Spinner size={18} colour={color} />;

export function Button({
  label,
  kind = 'filled',
  danger,
  icon,
  busy,
  disabled,
  onPress,
  style,
  accessibilityLabel,
}) {
  const colour = danger ? colours.error : colours.primary;
  const isDisabled = Boolean(disabled || busy);
  const renderIcon = icon && (({ color }) => <Icon name={icon} size={20} colour={color} />);
  return (
    <PaperButton
      mode={MODES[kind]}
      icon={busy ? renderSpinner : renderIcon}
      disabled={isDisabled}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel ?? label}
      buttonColor={{ filled: colour, outlined: colours.card }[kind]}
      textColor={kind === 'filled' ? colours.onDark : colour}
      style={[styles.button, kind === 'outlined' && !isDisabled && { borderColor: colour }, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && !busy && styles.labelAlone]}
      maxFontSizeMultiplier={1.4}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: sizes.control },
  label: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  labelAlone: { marginHorizontal: space.s },
});
