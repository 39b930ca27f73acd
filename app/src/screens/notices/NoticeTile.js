import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { formatListTime } from '../../utils/timestamps';

export const NoticeTile = ({ notice, isNew, now, onPress }) => (
  <Card onPress={onPress} style={styles.tile}>
    <IconBadge icon={notice.icon} tone={notice.tone} />
    <View style={[layout.fill, layout.tightStack]}>
      <View style={styles.titleRow}>
        <Text variant="strong" style={layout.fill}>
          {notice.title}
        </Text>
        {isNew && <View accessible role="img" aria-label="New" style={styles.newMark} />}
      </View>
      <Text variant="quiet">{notice.body}</Text>
      <View style={layout.spread}>
        <Text variant="label" colour={colours.primary}>
          {notice.link.label}
        </Text>
        <Text variant="caption">{formatListTime(notice.createdAt, now)}</Text>
      </View>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flexDirection: 'row' },
  titleRow: { flexDirection: 'row', gap: space.s },
  newMark: { width: 10, height: 10, marginTop: 7, borderRadius: 5, backgroundColor: colours.error },
});
