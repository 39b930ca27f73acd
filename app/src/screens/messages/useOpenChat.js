import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { primeConversation } from '../../hooks/messages';

/**
 * Returns `openChat({ ownerId, providerId, other? })`. The signed-in user must be one of the two. `other` is the
 * other person's `{ id, name, photo }`, which lets a conversation that is not cached open offline.
 */
export function useOpenChat() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function openChat({ ownerId, providerId, other }) {
    if (other) primeConversation(queryClient, { ownerId, providerId, other });
    navigation.navigate('Chat', { ownerId, providerId });
  };
}
