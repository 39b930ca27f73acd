import { isActive } from '@maplehound/rules/bookingStates';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { useConfig } from '../../hooks/account';
import { layout } from '../../styles/layout';
import { hasStarted } from './bookingHistory';

export function InsuranceCard({ booking }) {
  const config = useConfig();
  if (!isActive(booking) && !hasStarted(booking)) return null;
  return (
    <Card style={layout.row}>
      <IconBadge icon="shield-check-outline" tone="info" size={48} />
      <View style={layout.fill}>
        <Text variant="strong">Pet insurance included</Text>
        {config && <Text variant="quiet">{config.insuranceWording}</Text>}
        <Text variant="caption" selectable>
          Policy reference {booking.insuranceRef}
        </Text>
      </View>
    </Card>
  );
}
