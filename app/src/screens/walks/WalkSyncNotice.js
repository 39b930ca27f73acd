import { countOf } from '@maplehound/rules/format';
import { Strip } from '../../components/Strip';
import { useShowDialog } from '../../context/DialogHost';
import { useRuntime } from '../../context/runtime';
import { useIsOnline } from '../../hooks/device';
import { useWalkOutbox } from '../../hooks/walks';

const formatSavedCount = (count) =>
  `${countOf(count, 'update')} ${count === 1 ? 'is' : 'are'} saved and will send.`;

function RejectedItemsNotice({ outbox, items, flush }) {
  const { tracker } = useRuntime();
  const showDialog = useShowDialog();

  async function discardItems() {
    // Without its 'start' or 'end' event, the tracked walk contradicts the server's and could never be completed.
    const isStartOrEnd = ({ payload }) =>
      payload.bookingId === tracker.trackedWalk.get()?.bookingId && ['start', 'end'].includes(payload.kind);
    if (items.some(isStartOrEnd)) await tracker.discardWalk();
    await outbox.removeItems(items);
  }

  const confirmDiscard = () =>
    showDialog({
      title: 'Discard these updates?',
      body: 'The owner won’t see them. This can’t be undone.',
      confirmLabel: 'Discard',
      danger: true,
      onConfirm: discardItems,
    });
  const actions = [
    { label: 'Retry', onPress: () => outbox.retryItems(items) },
    { label: 'Discard', onPress: confirmDiscard },
  ];
  return (
    <Strip flush={flush} tone="bad" actions={actions}>
      {countOf(items.length, 'update')} didn’t send. {items[0].failure}
    </Strip>
  );
}

/** Shows the outbox state of walk items. It always renders one strip, so that the buttons below never shift. */
export function WalkSyncNotice({ flush }) {
  const { outbox, items } = useWalkOutbox();
  const isOnline = useIsOnline();
  const rejectedItems = items.filter((item) => item.failure);

  if (rejectedItems.length > 0)
    return <RejectedItemsNotice outbox={outbox} items={rejectedItems} flush={flush} />;
  if (!isOnline) {
    return (
      <Strip flush={flush} tone="warning" icon="cloud-off-outline">
        No signal. {items.length > 0 ? formatSavedCount(items.length) : 'Updates are saved on this phone.'}
      </Strip>
    );
  }
  if (items.length > 0)
    return (
      <Strip flush={flush} tone="good" icon="cloud-upload-outline">
        Sending {countOf(items.length, 'update')}…
      </Strip>
    );
  return (
    <Strip flush={flush} tone="good" icon="cloud-check-outline">
      All updates are sent.
    </Strip>
  );
}
