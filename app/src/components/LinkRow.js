import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A pressable row for RowGroup. `leading` replaces `icon`, and `trailing` precedes the chevron. */
export const LinkRow = ({ icon, leading, label, detail, trailing, danger, onPress }) => (
  <Tappable onPress={() => onPress()} style={[layout.row, styles.row]}>
    {leading ?? <Icon name={icon} size={24} colour={danger ? colours.error : colours.primary} />}
    <View style={layout.fill}>
      <Text variant={leading ? 'strong' : 'body'} colour={danger && colours.error}>
        {label}
      </Text>
      {detail && <Text variant="quiet">{detail}</Text>}
    </View>
    {trailing}
    <Icon name="chevron-right" colour={colours.quiet} />
  </Tappable>
);

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: space.m } });
