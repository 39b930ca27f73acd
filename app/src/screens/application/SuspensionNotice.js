import { useNavigation } from '@react-navigation/native';
import { Strip } from '../../components/Strip';

export function SuspensionNotice() {
  const navigation = useNavigation();
  return (
    <Strip
      tone="bad"
      icon="pause-circle-outline"
      actions={[{ label: 'See why', onPress: () => navigation.navigate('Application') }]}
    >
      Your profile is suspended. You can’t accept or start jobs.
    </Strip>
  );
}
