import { OPTIONAL_EMAIL_TOPICS } from '@maplehound/rules/schemas/account';
import { IconText } from '../../components/IconText';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useMe, useUpdateMe } from '../../hooks/account';
import { colours } from '../../styles/theme';
import { toggleItem } from '../../utils/toggleItem';
import { EMAIL_TOPIC_ROWS } from './emailTopics';
import { EmailTopicRow } from './EmailTopicRow';

export function EmailSettingsScreen() {
  const me = useMe();
  const { mutate, isPending, variables, error } = useUpdateMe();
  // A switch moves at the press, and moves back if the save fails.
  const { mutedTopics } = isPending ? variables : me;

  function renderTopic(topic) {
    const { role, ...row } = EMAIL_TOPIC_ROWS[topic];
    if (role && !me.roles.includes(role)) return null;
    return (
      <EmailTopicRow
        key={topic}
        {...row}
        value={!mutedTopics.includes(topic)}
        onChange={() => mutate({ mutedTopics: toggleItem(mutedTopics, topic) })}
      />
    );
  }

  return (
    <Screen title="Email notifications" footer={error && <Strip tone="bad">{error.message}</Strip>}>
      <Text colour={colours.quiet}>Choose what we send to {me.email}. It all still shows in the app.</Text>
      <RowGroup>{OPTIONAL_EMAIL_TOPICS.map(renderTopic)}</RowGroup>
      <IconText large icon="shield-check-outline">
        Receipts and emergency confirmations are always sent.
      </IconText>
    </Screen>
  );
}
