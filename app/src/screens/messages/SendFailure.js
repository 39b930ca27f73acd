import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useShowDialog } from '../../context/DialogHost';
import { useOutbox } from '../../hooks/server';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

/** The reason that the server refused `outboxItem`, with its Retry and Discard buttons. */
export function SendFailure({ outboxItem }) {
  const { outbox } = useOutbox();
  const showDialog = useShowDialog();
  const confirmDiscard = () =>
    showDialog({
      title: 'Discard this message?',
      body: 'It hasn’t been sent. This can’t be undone.',
      confirmLabel: 'Discard it',
      danger: true,
      onConfirm: () => outbox.removeItems([outboxItem]),
    });

  return (
    <View style={styles.failure}>
      <Text role="alert" variant="quiet" colour={colours.error} style={styles.reason}>
        {outboxItem.failure}
      </Text>
      <View style={layout.wrap}>
        <Button
          kind="plain"
          danger
          label="Discard"

          onPress={confirmDiscard}
        />
        <Button kind="plain" label="Retry" onPress={() => outbox.retryItems([outboxItem])} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', paddingTop: space.xs },
  reason: { textAlign: 'right' },
});
