import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/LinkRow';
import { UnreadNoticesBadge } from './UnreadNoticesBadge';

export function NoticesRow() {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="bell-outline"
      label="Notices"
      trailing={<UnreadNoticesBadge />}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
