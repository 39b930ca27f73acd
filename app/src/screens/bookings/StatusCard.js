import { STATUSES } from '@maplehound/rules/words';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { CounterpartyRow } from './CounterpartyRow';
import { getStatusMessage } from './statusMessages';

export const StatusCard = ({ booking }) => (
  <Card role="region" aria-label="Status">
    <View style={layout.wrap}>
      <Pill {...STATUSES[booking.status]} />
    </View>
    <Text>{getStatusMessage(booking)}</Text>
    {booking.other && (
      <>
        <View style={layout.divider} />
        <CounterpartyRow booking={booking} />
      </>
    )}
  </Card>
);
