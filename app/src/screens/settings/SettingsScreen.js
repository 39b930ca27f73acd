import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRole } from '../../context/RoleProvider';
import { useMe } from '../../hooks/account';
import { useIsWide } from '../../hooks/device';
import { RoleSwitch } from '../../navigation/RoleSwitch';
import { layout } from '../../styles/layout';
import { NoticesRow } from '../notices/NoticesRow';
import { useConfirmSignOut } from './useConfirmSignOut';

const PROFILE_LINK = { routeName: 'ProfileEditor', icon: 'account-outline', label: 'Your details' };
const ROLE_LINKS = {
  owner: [
    { routeName: 'Dogs', icon: 'paw-outline', label: 'Your dogs' },
    { routeName: 'Cards', icon: 'credit-card-outline', label: 'Payment cards' },
  ],
  provider: [
    {
      routeName: 'Application',
      icon: 'card-account-details-outline',
      label: 'Provider profile',
      detail: 'Your application and listing',
    },
    { routeName: 'Payouts', icon: 'bank-outline', label: 'Payouts' },
  ],
};
const HELP_LINKS = [
  { routeName: 'EmailSettings', icon: 'email-outline', label: 'Email notifications' },
  { routeName: 'Support', icon: 'headset', label: 'Support' },
];

export function SettingsScreen({ navigation }) {
  const me = useMe();
  const { role } = useRole();
  const confirmSignOut = useConfirmSignOut();
  const isWide = useIsWide();

  const renderLink = ({ routeName, ...props }) => (
    <LinkRow key={routeName} {...props} onPress={() => navigation.navigate(routeName)} />
  );

  return (
    <Screen title="Settings">
      <Card>
        <View style={layout.row}>
          <Avatar photo={me.photo} name={me.displayName} size={64} />
          <View style={layout.fill}>
            <Text variant="heading">{me.displayName}</Text>
            <Text variant="quiet">{me.email}</Text>
            <IconText icon="map-marker-outline">{me.city}</IconText>
          </View>
        </View>
        {!isWide && <RoleSwitch />}
      </Card>
      <RowGroup title="Profile">{[PROFILE_LINK, ...ROLE_LINKS[role]].map(renderLink)}</RowGroup>
      <RowGroup title="Updates and help">
        <NoticesRow />
        {HELP_LINKS.map(renderLink)}
      </RowGroup>
      <RowGroup title="Account">
        <LinkRow icon="logout" label="Sign out" onPress={confirmSignOut} />
        <LinkRow
          danger
          icon="trash-can-outline"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
