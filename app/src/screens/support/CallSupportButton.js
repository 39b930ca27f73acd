import { formatPhone } from '@maplehound/rules/format';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { useShowToast } from '../../context/ToastHost';
import { useConfig } from '../../hooks/account';

export function CallSupportButton({ kind = 'outlined', danger }) {
  const config = useConfig();
  const showToast = useShowToast();
  if (!config) return null;

  const phoneLabel = formatPhone(config.supportPhone);
  const dialSupport = () =>
    Linking.openURL(`tel:${config.supportPhone}`).catch(() =>
      showToast(`This device didn’t place the call. Dial ${phoneLabel} from a phone.`),
    );
  return (
    <Button
      kind={kind}
      danger={danger}
      icon="phone-outline"
      label={`Call ${phoneLabel}`}
      onPress={dialSupport}
    />
  );
}
