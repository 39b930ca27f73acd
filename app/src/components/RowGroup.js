import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../styles/theme';
import { Card } from './Card';
import { Text } from './Text';

/** A card of rows with dividers. Renders nothing when it has no children. */
export function RowGroup({ title, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {title && <Text variant="heading">{title}</Text>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  card: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderColor: colours.divider },
});
