import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { hasData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useMe } from '../../hooks/account';
import { useSitter } from '../../hooks/sitters';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { useOpenChat } from '../messages/useOpenChat';
import { parseOfferedSelection, toSelectionParams } from '../requests/staySelection';
import { AboutSection } from './AboutSection';
import { AvailabilitySection } from './AvailabilitySection';
import { PhotoGallery } from './PhotoGallery';
import { ProfileTopBar } from './ProfileTopBar';
import { ReviewsSection } from './ReviewsSection';
import { SitterHeading } from './SitterHeading';

const TITLE_SCROLL_OFFSET = 160;
const TAB_OPTIONS = [
  { value: 'about', label: 'About' },
  { value: 'availability', label: 'Availability' },
  { value: 'reviews', label: 'Reviews' },
];

function SitterProfile({ sitterQuery, params }) {
  const sitter = sitterQuery.data;
  const me = useMe();
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const [tab, setTab] = useState('about');
  const [isScrolled, setIsScrolled] = useState(false);
  const [selection, setSelection] = useState(() => parseOfferedSelection(params, sitter.offers));
  // A provider who offers only walks has no calendar, and cannot be requested.
  const hasOffers = sitter.offers.length > 0;
  const canContact = me.roles.includes('owner') && me.id !== sitter.id;

  const footer = canContact && (
    <View style={[layout.wrap, styles.actions]}>
      <Button
        kind="outlined"
        icon="message-text-outline"
        label="Message"
        onPress={() =>
          openChat({
            ownerId: me.id,
            providerId: sitter.id,
            other: { id: sitter.id, name: sitter.name, photo: sitter.photo },
          })
        }
        style={styles.action}
      />
      {hasOffers && (
        <Button
          label="Request booking"
          onPress={() =>
            navigation.navigate('StayRequest', { id: sitter.id, ...toSelectionParams(selection) })
          }
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Screen scroll={false} query={sitterQuery} footer={footer}>
      <ProfileTopBar title={isScrolled && sitter.name} onBack={navigation.goBack} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        contentContainerStyle={layout.column}
      >
        <View style={styles.header}>
          <PhotoGallery photos={sitter.photos} />
          <SitterHeading sitter={sitter} />
          <UnderlinedTabs
            options={TAB_OPTIONS.filter(({ value }) => hasOffers || value !== 'availability')}
            value={tab}
            onChange={setTab}
          />
        </View>
        <View style={layout.padded}>
          {tab === 'about' && <AboutSection sitter={sitter} />}
          {tab === 'availability' && (
            <AvailabilitySection sitter={sitter} selection={selection} onChange={setSelection} />
          )}
          {tab === 'reviews' && <ReviewsSection sitter={sitter} />}
        </View>
      </ScrollView>
    </Screen>
  );
}

/** `route.params` is `{ id, serviceType?, startDate?, endDate? }`. */
export function SitterProfileScreen({ route }) {
  const sitterQuery = useSitter(route.params.id);
  if (!hasData(sitterQuery)) return <Screen title="Sitter" query={sitterQuery} />;
  return <SitterProfile sitterQuery={sitterQuery} params={route.params} />;
}

const styles = StyleSheet.create({
  header: { backgroundColor: colours.card },
  actions: { gap: space.s },
  action: { flexGrow: 1 },
});
