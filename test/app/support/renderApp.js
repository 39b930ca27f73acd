import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Linking, Modal } from 'react-native';
import { App } from '../../../app/src/App';
import { createDevice } from './device';

/** Runs pending promises, and the timers due within `durationMs`. */
export const advanceTimers = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the whole app on `device`, opened by a deep link to `path`. Resolves to `device` plus its `runtime`. */
export async function renderApp(path = '/', device = createDevice()) {
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(`maplehound:/${path}`);
  const runtime = device.launchRuntime();
  render(<App runtime={runtime} />);
  await advanceTimers();
  return { ...device, runtime };
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTimers();
}

export async function pressDialogButton(name) {
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name }));
  await advanceTimers();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}
