import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowDialog } from '../../context/DialogHost';
import { useRole } from '../../context/RoleProvider';
import { useRuntime } from '../../context/runtime';
import { useMe } from '../../hooks/account';
import { useIsWide } from '../../hooks/device';
import { RoleSwitch } from '../../navigation/RoleSwitch';
import { layout } from '../../styles/layout';

export function SettingsScreen({ navigation }) {
  const me = useMe();
  const { role } = useRole();
  const { signOut } = useRuntime();
  const showDialog = useShowDialog();
  const isWide = useIsWide();
  const confirmSignOut = () =>
    showDialog({
      title: 'Sign out?',
      body: 'Your saved data is removed from this device.',
      confirmLabel: 'Sign out',
      onConfirm: signOut,
    });

  return (
    <Screen title="Settings">
      <Card>
        <View style={layout.row}>
          <Avatar photo={me.photo} name={me.displayName} size={56} />
          <View style={layout.fill}>
            <Text variant="heading">{me.displayName}</Text>
            <Text variant="quiet">{me.email}</Text>
          </View>
        </View>
        {!isWide && <RoleSwitch />}
      </Card>
      <RowGroup title="Account">
        {role === 'owner' && (
          <LinkRow icon="paw" label="Your dogs" onPress={() => navigation.navigate('Dogs')} />
        )}
        <LinkRow icon="logout" label="Sign out" onPress={confirmSignOut} />
      </RowGroup>
    </Screen>
  );
}
