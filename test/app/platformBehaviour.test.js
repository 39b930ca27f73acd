// Behaviour that only phones have: the system's back action, launch links, pull to refresh and screen readers.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Linking,
  Modal,
  Platform,
  RefreshControl,
} from 'react-native';
import { TOKENS } from './standIns/accounts';
import { DOG, WALK } from './standIns/bookings';
import { expoLocation } from './standIns/expoLocation';
import { CHAT_PATH } from './standIns/messages';
import { SITTER } from './standIns/sitters';
import { createDevice } from './support/device';
import { advanceTimers, fillField, pressControl, renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.jpg', width: 800, height: 600 }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///compressed.jpg' }), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

async function openSecondWizardStep() {
  await renderApp('/request-walk');
  await screen.findByRole('checkbox', { checked: true });
  await pressControl('Continue');
  await screen.findByLabelText(/^Step 2 of 4/);
}

if (Platform.OS === 'android') {
  async function pressHardwareBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers();
  }

  test('the back button returns to a wizard’s previous step', async () => {
    await openSecondWizardStep();
    await pressHardwareBack();
    expect(screen.getByLabelText(/^Step 1 of 4/)).toBeOnTheScreen();
  });

  test('the back button returns from the code form to the email form', async () => {
    await renderApp('/', createDevice({ isSignedIn: false }));
    await fillField('Email', 'alex@example.com');
    await pressControl('Email me a code');
    await screen.findByText('Check your email');
    await pressHardwareBack();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
  });

  test('with location switched off, Settings opens the system’s location settings', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    await renderApp(`/walks/${WALK.id}`, createDevice({ role: 'provider' }));
    await pressControl('Start walk');
    await pressControl('Settings');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
} else {
  test('the back swipe is disabled after a wizard’s first step', async () => {
    await openSecondWizardStep();
    expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: true })).toHaveLength(0);

    await pressControl('Back');
    expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: true })).not.toHaveLength(0);
  });
}

test('the launch link does not reopen for the next user', async () => {
  const { runtime } = await renderApp('/dogs');
  await screen.findByText('Your dogs');
  await act(runtime.signOut);
  await act(() => runtime.session.saveTokens(TOKENS));
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('pull to refresh refetches the screen’s data', async () => {
  const { api } = await renderApp('/dogs');
  await screen.findByText('Beagle, 12 kg');
  api.setRoute('GET /dogs', [{ ...DOG, name: 'Pepper' }]);
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  expect(await screen.findByText('Pepper')).toBeOnTheScreen();
});

test('a field’s error is announced', async () => {
  await renderApp('/', createDevice({ isSignedIn: false }));
  await pressControl('Email me a code');
  expect(getAnnouncements()).toEqual([screen.getByRole('alert').props.children]);
});

test('a failed request is announced', async () => {
  const { api } = await renderApp('/', createDevice({ isSignedIn: false }));
  api.failNext('POST /auth/login', 429, { message: 'Too many codes.' });
  await fillField('Email', 'alex@example.com');
  await pressControl('Email me a code');
  expect(getAnnouncements()).toEqual(['Too many codes.']);
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp('/search');
  await screen.findByText(SITTER.name);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Filters');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a picked chat photo is previewed without a Modal', async () => {
  await renderApp(CHAT_PATH);
  await pressControl('Add a photo');
  await screen.findByText('Send this photo?');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('compressing a photo releases its native bitmaps', async () => {
  await renderApp(CHAT_PATH);
  await pressControl('Add a photo');
  const context = ImageManipulator.manipulate();
  expect(context.release).toHaveBeenCalled();
  expect((await context.renderAsync()).release).toHaveBeenCalled();
});
