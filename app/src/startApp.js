import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from './App';
import { createRuntime } from './runtime/createRuntime';

/** Must run while the bundle loads, because the OS can start the location task with no UI. `Frame` wraps the UI. */
export function startApp({ Frame, ...services }) {
  // In a browser's sign-in popup, this passes the redirect URL to the opener, which closes the popup.
  maybeCompleteAuthSession();
  preventAutoHideAsync();
  const runtime = createRuntime(services);
  registerRootComponent(() => <App runtime={runtime} Frame={Frame} />);
}
