import { isWalk } from '@maplehound/rules/bookingStates';
import { dogNames } from '@maplehound/rules/format';
import { firstName } from '@maplehound/rules/names';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCity, useMe } from '../../hooks/account';
import { useBookings } from '../../hooks/bookings';
import { useNow } from '../../hooks/device';
import { useOpenTab } from '../../navigation/useOpenTab';
import { colours, space } from '../../styles/theme';
import { ActionTile } from './ActionTile';
import { BookingSections } from './BookingSections';
import { OwnerSetupList } from './OwnerSetupList';

function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

function getBannerText(bookings, city) {
  const current = bookings.find(({ status }) => status === 'in_progress');
  if (!current) return `Vetted, insured dog care in ${city}.`;
  const subject = `${dogNames(current.dogs)} ${current.dogs.length === 1 ? 'is' : 'are'}`;
  return isWalk(current)
    ? `${subject} out on a walk right now.`
    : `${subject} with ${firstName(current.other.name)} right now.`;
}

export function OwnerHome() {
  const me = useMe();
  const now = useNow();
  const city = useCity(me.city);
  const bookingsQuery = useBookings('owner', 'upcoming');
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return (
    <Screen query={bookingsQuery}>
      <Banner>
        <Text variant="display" colour={colours.onDark}>
          {getGreeting(now)}, {firstName(me.displayName)}
        </Text>
        <Text colour={colours.onDark}>{getBannerText(bookingsQuery.data ?? [], me.city)}</Text>
      </Banner>
      <View style={styles.actions}>
        <ActionTile
          icon="home-heart"
          tone="olive"
          title="Find a sitter"
          detail="Boarding or daycare"
          onPress={() => openTab('Search')}
        />
        {city?.walksEnabled && (
          <ActionTile
            icon="dog-side"
            tone="maple"
            title="Request a walk"
            detail="30 or 60 minutes"
            onPress={() => navigation.navigate('WalkRequest')}
          />
        )}
      </View>
      <OwnerSetupList />
      <BookingSections
        query={bookingsQuery}
        upcomingTitle="Upcoming"
        onShowAll={() => openTab('Bookings')}
        emptyState={{
          icon: 'calendar-heart',
          title: 'Nothing booked yet',
          text: 'Find a sitter, and your upcoming bookings will show here.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.m } });
