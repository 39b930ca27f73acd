import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

export const EmailTopicRow = ({ icon, label, detail, value, onChange }) => (
  <Tappable
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={[layout.row, styles.row]}
  >
    <Icon name={icon} size={24} />
    <View style={layout.fill}>
      <Text>{label}</Text>
      <Text variant="quiet">{detail}</Text>
    </View>
    <View aria-hidden inert style={styles.indicator}>
      <Switch value={value} />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({ row: { paddingVertical: space.m }, indicator: { pointerEvents: 'none' } });
