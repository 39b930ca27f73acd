import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTickets } from '../../hooks/tickets';
import { CallSupportButton } from './CallSupportButton';
import { EmergencyButton } from './EmergencyButton';
import { SupportIntro } from './SupportIntro';
import { TicketCard } from './TicketCard';

export function SupportScreen({ navigation }) {
  const ticketsQuery = useTickets();
  const header = (
    <>
      <Card>
        <SupportIntro
          icon="headset"
          title="How can we help?"
          text="Our care team is here all day, every day."
        />
        <Button icon="pencil-outline" label="Write to us" onPress={() => navigation.navigate('NewTicket')} />
        <CallSupportButton />
      </Card>
      <Text variant="heading">Your requests</Text>
    </>
  );
  return (
    <Screen title="Support" scroll={false} query={ticketsQuery} actions={<EmergencyButton />}>
      <PagedList
        query={ticketsQuery}
        header={header}
        renderRow={(ticket) => <TicketCard ticket={ticket} />}
        empty={
          <EmptyState
            icon="lifebuoy"
            title="No requests yet"
            text="When you write to us, our answer shows here."
          />
        }
      />
    </Screen>
  );
}
