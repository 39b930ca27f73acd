import { fetchCardSetupLink, fetchCards, removeCard } from '../api/cards';
import { refetchQueries, useApiMutation, useApiQuery } from './server';
import { useProcessorPage } from './useProcessorPage';

const CARDS_KEY = ['cards'];

export const useCards = () => useApiQuery(CARDS_KEY, fetchCards);
export const useCardSetupPage = () => useProcessorPage('add a card', fetchCardSetupLink, CARDS_KEY);
export const useRemoveCard = () =>
  useApiMutation('remove this card', removeCard, (queryClient) => refetchQueries(queryClient, CARDS_KEY));
