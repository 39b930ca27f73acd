import { useNavigation } from '@react-navigation/native';

/** Returns `openChat({ ownerId, providerId })`. The signed-in user must be one of the two. */
export function useOpenChat() {
  const navigation = useNavigation();
  return (participants) => navigation.navigate('Chat', participants);
}
