import { STATUSES } from '@maplehound/rules/words';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { LabelledText } from '../../components/LabelledText';
import { Pill } from '../../components/Pill';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { colours, radii, space } from '../../styles/theme';

const STATUS_CONTENT = {
  pending: {
    icon: 'clipboard-text-clock-outline',
    title: 'We’re reviewing your application',
    text: 'Our care team will contact you about your ID and background checks. The answer will show here.',
  },
  approved: {
    icon: 'check-decagram-outline',
    title: 'Your profile is live',
    text: 'You’re verified, insured and bonded. Keep your availability up to date so that you can be booked.',
  },
  rejected: {
    icon: 'file-document-edit-outline',
    title: 'Your application wasn’t approved',
    text: 'Everything that you entered is kept. You can edit it and submit it again.',
  },
  suspended: {
    icon: 'account-lock-outline',
    title: 'Your profile is suspended',
    text: 'Owners can’t find you, and you can’t accept or start jobs. A job is cancelled if you’re still suspended at its start.',
  },
};

/** Shows a submitted application's `approval`. `children` are its buttons. */
export function ApprovalCard({ approval: { status, reason, needsReview }, children }) {
  const { icon, title, text } = STATUS_CONTENT[status];
  return (
    <Card role="region" aria-label="Status" aria-live="polite">
      <View style={styles.summary}>
        <IconBadge icon={icon} tone={STATUSES[status].tone} size={72} />
        <Text variant="heading" centred>
          {title}
        </Text>
        <Pill {...STATUSES[status]} />
        <Text variant="quiet" centred>
          {text}
        </Text>
      </View>
      {reason && (
        <View style={styles.reason}>
          <LabelledText label="From our care team" text={reason} />
        </View>
      )}
      {status === 'approved' && needsReview && (
        <Strip icon="clock-outline">
          Our care team is reviewing your latest changes. You stay live meanwhile.
        </Strip>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', alignSelf: 'center', width: '100%', maxWidth: 420, gap: space.s },
  reason: { padding: space.m, borderRadius: radii.control, backgroundColor: colours.page },
});
