import { registerRootComponent } from 'expo';
import { App } from './App';
import { createRuntime } from './runtime/createRuntime';

/** Must run while the bundle loads, because the OS can start the location task with no UI. `Frame` wraps the UI. */
export function startApp({ Frame, ...services }) {
  const runtime = createRuntime(services);
  registerRootComponent(() => <App runtime={runtime} Frame={Frame} />);
}
