import { useRuntime } from '@maplehound/app/src/context/runtime';
import { Linking } from 'react-native';
import { devConfig } from './devConfig';
import { openPath } from './openPath';
import { toggleSimulation } from './simulatedLocation';

async function postCommand(path) {
  const response = await fetch(`${devConfig.standInUrl}/control${path}`, { method: 'POST' });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

/** Each action resolves to a status message, or to undefined. */
export function useDemoActions() {
  const { session, connection, tracker, signOut } = useRuntime();

  async function switchAccount(accountName) {
    const tokens = await postCommand(`/sign-in/${accountName}`);
    const { userId } = session.state.get();
    if (userId && userId !== tokens.userId) await signOut();
    await session.saveTokens(tokens);
  }

  return {
    openInbox: () => Linking.openURL(`${devConfig.standInUrl}/inbox`),
    openCareTool: () => Linking.openURL(`${devConfig.standInUrl}/control/agent-sign-in`),

    async signIn(accountName) {
      await switchAccount(accountName);
      await openPath('/');
    },

    async advanceClock(durationMs) {
      await postCommand(`/advance-clock/${durationMs}`);
      // Any API response updates the app's clock offset.
      await connection.checkOnline();
    },

    async failNextHold() {
      await postCommand('/fail-next-hold');
      return 'The next hold will be declined.';
    },

    async playDemoWalk() {
      await switchAccount('owner');
      const { bookingId } = await postCommand('/demo-walk');
      await openPath(`/walks/${bookingId}`);
    },

    async toggleLocationSimulation() {
      await toggleSimulation();
      await tracker.restoreTracking(session.state.get().userId);
    },
  };
}
