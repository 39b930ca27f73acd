import { profileSchema } from '@maplehound/rules/schemas/account';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceTile } from '../../components/ChoiceTile';
import { Wizard } from '../../components/forms/Wizard';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { useRuntime } from '../../context/runtime';
import { useMe, useUpdateMe } from '../../hooks/account';
import { useSchemaForm } from '../../hooks/forms';
import { layout } from '../../styles/layout';
import { ProfileFields, getProfileValues } from './ProfileFields';
import { ROLE_OPTIONS } from './roleOptions';

/** Collects the role and profile after the first sign-in. */
export function AccountSetupScreen() {
  const { signOut } = useRuntime();
  const form = useSchemaForm(profileSchema, getProfileValues(useMe()));
  const updateMe = useUpdateMe();
  const [selectedRole, setSelectedRole] = useState('owner');
  const [isUploading, setIsUploading] = useState(false);

  const roleStep = {
    label: 'Role',
    fields: [],
    content: (
      <>
        <Text variant="heading">How will you use Maplehound?</Text>
        <View role="radiogroup" aria-label="Role" style={layout.stack}>
          {ROLE_OPTIONS.map(({ role, label, icon, tone, description }) => (
            <ChoiceTile
              key={role}
              title={label}
              detail={description}
              leading={<IconBadge square icon={icon} tone={tone} size={56} />}
              selected={role === selectedRole}
              onPress={() => setSelectedRole(role)}
            />
          ))}
        </View>
        <Text variant="quiet">You can add the other role later, in Settings.</Text>
      </>
    ),
  };
  const profileStep = {
    label: 'About you',
    fields: Object.keys(profileSchema.fields),
    content: <ProfileFields form={form} onUploadingChange={setIsUploading} />,
    buttonLabel: 'Finish',
    isDisabled: isUploading,
    onNext: (values) => updateMe.mutateAsync({ ...values, roles: [selectedRole] }),
  };

  return (
    <Wizard
      title="Welcome"
      form={form}
      steps={[roleStep, profileStep]}
      actions={<Button kind="plain" label="Sign out" onPress={signOut} />}
    />
  );
}
