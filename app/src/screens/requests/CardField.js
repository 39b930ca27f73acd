import { cardName } from '@maplehound/rules/words';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceTile } from '../../components/ChoiceTile';
import { FormField } from '../../components/forms/FormField';
import { Icon } from '../../components/Icon';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCardSetupPage, useCards } from '../../hooks/cards';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

function CardPicker({ form, cards }) {
  const { field, fieldState } = useController({ control: form.control, name: 'cardId' });
  const { isOpening, openPage } = useCardSetupPage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedCard = cards.find(({ id }) => id === field.value);

  // Selects a card that was just added, or the first card if none is selected.
  const previousCardsRef = useRef(cards);
  const { setValue } = form;
  useEffect(() => {
    const addedCard = cards.find((card) => !previousCardsRef.current.some(({ id }) => id === card.id));
    previousCardsRef.current = cards;
    const nextCard = addedCard ?? selectedCard ?? cards[0];
    if (nextCard !== selectedCard) setValue('cardId', nextCard.id);
  }, [cards, selectedCard, setValue]);

  function selectCard(cardId) {
    field.onChange(cardId);
    setIsSheetOpen(false);
  }

  return (
    <FormField error={fieldState.error?.message}>
      <Card style={[layout.row, styles.summary]}>
        <Icon name="credit-card-outline" size={24} />
        <Text variant="strong" style={layout.fill}>
          {selectedCard ? cardName(selectedCard) : 'No card yet'}
        </Text>
        {cards.length > 0 ? (
          <Button
            kind="plain"
            label="Change"
            accessibilityLabel="Change card"
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Button kind="plain" label="Add a card" busy={isOpening} onPress={openPage} />
        )}
      </Card>
      {isSheetOpen && (
        <Sheet title="Pay with" onClose={() => setIsSheetOpen(false)}>
          {cards.map((card) => (
            <ChoiceTile
              key={card.id}
              leading={<Icon name="credit-card-outline" size={24} />}
              title={cardName(card)}
              selected={card === selectedCard}
              onPress={() => selectCard(card.id)}
            />
          ))}
          <Button kind="outlined" icon="plus" label="Add a card" busy={isOpening} onPress={openPage} />
        </Sheet>
      )}
    </FormField>
  );
}

export function CardField({ form }) {
  const cardsQuery = useCards();
  return <QueryState query={cardsQuery}>{(cards) => <CardPicker form={form} cards={cards} />}</QueryState>;
}

const styles = StyleSheet.create({ summary: { paddingVertical: space.xs, paddingRight: space.s } });
