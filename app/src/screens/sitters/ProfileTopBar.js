import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { cardShadow, colours, space } from '../../styles/theme';

/** A back button that floats over the gallery. With a `title`, it becomes an opaque bar. */
export const ProfileTopBar = ({ title, onBack }) => (
  <View style={[layout.column, layout.row, styles.bar, title ? styles.opaque : styles.transparent]}>
    <IconButton
      icon="arrow-left"
      label="Back"
      colour={colours.text}
      backgroundColor={colours.card}
      onPress={onBack}
    />
    {title && (
      <Text aria-hidden variant="strong" numberOfLines={1}>
        {title}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, paddingVertical: space.s, paddingHorizontal: space.m },
  opaque: { backgroundColor: colours.card, boxShadow: cardShadow },
  transparent: { pointerEvents: 'box-none' },
});
