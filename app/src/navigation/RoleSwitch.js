import { StyleSheet, View } from 'react-native';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useShowDialog } from '../context/DialogHost';
import { useRole } from '../context/RoleProvider';
import { useMe, useUpdateMe } from '../hooks/account';
import { ROLE_OPTIONS } from '../screens/account/roleOptions';
import { layout } from '../styles/layout';
import { cardShadow, colours, radii, sizes, space } from '../styles/theme';
import { useOpenTab } from './useOpenTab';

/** Switches between the owner and provider tabs. Offers to add a role that the account lacks. */
export function RoleSwitch() {
  const { roles } = useMe();
  const { role: activeRole, switchRole } = useRole();
  const updateMe = useUpdateMe();
  const showDialog = useShowDialog();
  const openTab = useOpenTab();

  function activateRole(role) {
    openTab('Home');
    switchRole(role);
  }

  function handlePress({ role, label, description }) {
    if (roles.includes(role)) return activateRole(role);
    showDialog({
      title: `Add the ${label} role?`,
      body: `${description} You can switch between your roles at any time.`,
      confirmLabel: 'Add role',
      async onConfirm() {
        await updateMe.mutateAsync({ roles: [role] });
        activateRole(role);
      },
    });
  }

  return (
    <View role="radiogroup" aria-label="Role" style={styles.track}>
      {ROLE_OPTIONS.map((option) => {
        const isActive = option.role === activeRole;
        return (
          <Tappable
            key={option.role}
            role="radio"
            aria-checked={isActive}
            onPress={() => handlePress(option)}
            style={[layout.centre, styles.option, isActive && styles.activeOption]}
          >
            <Text variant={isActive ? 'strong' : 'body'} colour={colours.primary}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.card,
    backgroundColor: colours.green,
  },
  option: { flex: 1, minHeight: sizes.touch, borderRadius: radii.control },
  activeOption: { backgroundColor: colours.card, boxShadow: cardShadow },
});
