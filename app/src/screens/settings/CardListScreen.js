import { cardName } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { IconText } from '../../components/IconText';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowDialog } from '../../context/DialogHost';
import { useCardSetupPage, useCards, useRemoveCard } from '../../hooks/cards';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

function SavedCardRow({ card }) {
  const removeCard = useRemoveCard();
  const showDialog = useShowDialog();
  const confirmRemove = () =>
    showDialog({
      title: `Remove ${cardName(card)}?`,
      body: 'Refunds for bookings paid with this card still go back to it.',
      confirmLabel: 'Remove',
      danger: true,
      onConfirm: () => removeCard.mutateAsync(card.id),
    });

  return (
    <View style={[layout.row, styles.row]}>
      <IconBadge square icon="credit-card-outline" />
      <Text variant="strong" style={layout.fill}>
        {cardName(card)}
      </Text>
      <IconButton icon="trash-can-outline" label={`Remove ${cardName(card)}`} onPress={confirmRemove} />
    </View>
  );
}

function SavedCards({ cards }) {
  if (cards.length === 0) {
    return (
      <EmptyState
        icon="credit-card-outline"
        title="No cards yet"
        text="Add a card to request a booking. It’s charged only once the booking is confirmed."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {cards.map((card) => (
          <SavedCardRow key={card.id} card={card} />
        ))}
      </RowGroup>
      <IconText large icon="lock-outline">
        Our payment processor keeps your card. We see only its brand and last four digits.
      </IconText>
    </>
  );
}

export function CardListScreen() {
  const cardsQuery = useCards();
  const { isOpening, openPage } = useCardSetupPage();
  return (
    <Screen
      title="Payment cards"
      query={cardsQuery}
      footer={<Button icon="plus" label="Add a card" busy={isOpening} onPress={openPage} />}
    >
      {(cards) => <SavedCards cards={cards} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.m } });
