import { Button } from '../../components/Button';
import { Strip } from '../../components/Strip';
import { useSocialSignIn } from '../../hooks/useSocialSignIn';

export function SocialSignInButton({ issuerConfig }) {
  const { mutate, isPending, error } = useSocialSignIn(issuerConfig);
  return (
    <>
      <Button
        kind="outlined"
        icon="account-circle-outline"
        label={`Continue with ${issuerConfig.name}`}
        busy={isPending}
        onPress={mutate}
      />
      {error && <Strip tone="bad">{error.message}</Strip>}
    </>
  );
}
