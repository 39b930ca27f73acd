import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { getPairId } from '../../hooks/messageCache';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { ConversationList } from './ConversationList';
import { Thread } from './Thread';

/** The conversation list beside the thread of `participants`, which may be null. */
export function SplitView({ participants, onSelect }) {
  const pairId = participants && getPairId(participants);
  return (
    <View style={styles.split}>
      <View style={styles.listPane}>
        <ConversationList selectedPairId={pairId} onSelect={onSelect} />
      </View>
      <View style={[layout.fill, !participants && layout.centre]}>
        {participants ? (
          <Thread key={pairId} participants={participants} showBack={false} />
        ) : (
          <EmptyState
            icon="forum-outline"
            title="Your conversations"
            text="Choose one from the list to read it here."
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  listPane: { width: '42%', maxWidth: 360, borderRightWidth: 1, borderColor: colours.divider },
});
