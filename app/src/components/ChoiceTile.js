import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A selectable card. `role` is 'radio' or 'checkbox'. */
export const ChoiceTile = ({ leading, title, detail, selected, role = 'radio', onPress }) => (
  <Card
    role={role}
    aria-checked={selected}
    onPress={() => onPress()}
    style={[layout.row, styles.tile, selected && styles.selected]}
  >
    {leading}
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      {detail && <Text variant="quiet">{detail}</Text>}
    </View>
    <Icon
      name={selected ? 'check-circle' : 'circle-outline'}
      size={24}
      colour={selected ? colours.primary : colours.inputBorder}
    />
  </Card>
);

const styles = StyleSheet.create({
  tile: { padding: space.m + 2, borderWidth: 2, borderColor: colours.page },
  selected: { borderColor: colours.primary },
});
