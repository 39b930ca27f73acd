import { formatMoment } from '@maplehound/rules/format';
import { STATUSES } from '@maplehound/rules/words';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';

export const HistoryCard = ({ history }) => (
  <Card title="History">
    {history.map(({ status, at }) => (
      <View key={status} style={layout.row}>
        <IconBadge icon={STATUSES[status].icon} tone={STATUSES[status].tone} size={32} />
        <Text style={layout.fill}>{STATUSES[status].label}</Text>
        <Text variant="quiet">{formatMoment(at)}</Text>
      </View>
    ))}
  </Card>
);
