import { EVENTS } from '@maplehound/rules/events';
import { countOf, listOf } from '@maplehound/rules/format';
import { useShowDialog } from '../../context/DialogHost';
import { useRuntime } from '../../context/runtime';
import { isWalkOpen } from '../../tracking/tracker';

const OPEN_WALK_WARNING =
  'You have a walk running. Signing out stops its tracking, and the walk stays open until you sign in and end it.';

function formatUnsentWarning(items) {
  const messageCount = items.filter(({ event }) => event === EVENTS.messageSend).length;
  const walkUpdateCount = items.filter(({ event }) =>
    [EVENTS.walkEvent, EVENTS.walkPoint].includes(event),
  ).length;
  const labels = [
    messageCount > 0 && countOf(messageCount, 'unsent message'),
    walkUpdateCount > 0 && countOf(walkUpdateCount, 'unsent walk update'),
  ].filter(Boolean);
  return labels.length > 0 ? `${listOf(labels)} will be lost.` : null;
}

/** Returns `confirmSignOut()`, which opens a dialog that warns of a running walk and of unsent items. */
export function useConfirmSignOut() {
  const { session, getOutbox, tracker, signOut } = useRuntime();
  const showDialog = useShowDialog();

  return function confirmSignOut() {
    const warnings = [
      isWalkOpen(tracker.trackedWalk.get()) && OPEN_WALK_WARNING,
      formatUnsentWarning(getOutbox(session.state.get().userId).items.get()),
    ].filter(Boolean);
    showDialog({
      title: 'Sign out?',
      body:
        warnings.join('\n\n') || 'Your details are removed from this device. Your account stays as it is.',
      confirmLabel: 'Sign out',
      danger: warnings.length > 0,
      onConfirm: signOut,
    });
  };
}
