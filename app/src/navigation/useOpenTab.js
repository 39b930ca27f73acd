import { useNavigation } from '@react-navigation/native';

/** Returns `openTab(name, params?)`, which closes the stack's screens and focuses a tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (name, params) => navigation.navigate('Tabs', { screen: name, params }, { pop: true });
}
