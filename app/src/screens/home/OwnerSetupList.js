import { useNavigation } from '@react-navigation/native';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { useCardSetupPage, useCards } from '../../hooks/cards';
import { useDogs } from '../../hooks/dogs';

/** The steps that a new owner has left. Each row disappears once its step is done. */
export function OwnerSetupList() {
  const navigation = useNavigation();
  const { data: dogs } = useDogs();
  const { data: cards } = useCards();
  const { openPage } = useCardSetupPage();
  return (
    <RowGroup title="Get ready to book">
      {dogs?.length === 0 && (
        <LinkRow
          leading={<IconBadge square icon="paw" tone="maple" />}
          label="Add a dog"
          detail="Tell sitters who they’ll meet"
          onPress={() => navigation.navigate('DogEditor')}
        />
      )}
      {cards?.length === 0 && (
        <LinkRow
          leading={<IconBadge square icon="credit-card-outline" tone="info" />}
          label="Add a card"
          detail="You pay only when a booking is confirmed"
          onPress={openPage}
        />
      )}
    </RowGroup>
  );
}
