import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/LinkRow';

export function NoticesRow() {
  const navigation = useNavigation();
  return <LinkRow icon="bell-outline" label="Notices" onPress={() => navigation.navigate('Notices')} />;
}
