import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { USER } from './standIns/accounts';
import {
  CHAT_PATH,
  CONVERSATION,
  CONVERSATION_ROUTE,
  PARTICIPANTS,
  RECEIVED_MESSAGE,
  toSinglePage,
} from './standIns/messages';
import { createDevice } from './support/device';
import { advanceTimers, fillField, pressControl, renderApp } from './support/renderApp';

const SEND_ROUTE = 'POST /events/message.send';
const READ_ROUTE = 'POST /events/message.read';
const UNREAD_MESSAGE = { ...RECEIVED_MESSAGE, id: 'message-2', sequence: 2, body: 'When?', readAt: null };

const getRequestBodies = (api, route) => api.getRequests(route).map((request) => request.body);

async function renderChat(routes) {
  const device = await renderApp(CHAT_PATH, createDevice({ routes }));
  await screen.findByText(RECEIVED_MESSAGE.body);
  return device;
}

async function sendText(text) {
  await fillField('Your message', text);
  await pressControl('Send');
}

async function emitEvent(socketServer, eventName, payload) {
  act(() => socketServer.emitEvent(eventName, payload));
  await advanceTimers(10);
}

async function setAppState(state) {
  AppState.currentState = state;
  const changeCalls = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  act(() => changeCalls.forEach(([, listener]) => listener(state)));
  await advanceTimers(10);
}

test('the Messages tab shows the unread count', async () => {
  await renderApp('/', createDevice({ routes: { 'GET /conversations/unread-count': { count: 3 } } }));
  const badge = await screen.findByLabelText('3 unread');
  expect(screen.getByRole('tab', { name: /Messages/ })).toContainElement(badge);
});

test('an empty conversation list offers the sitter search', async () => {
  await renderApp('/messages', createDevice({ routes: { 'GET /conversations': toSinglePage([]) } }));
  expect(await screen.findByRole('button', { name: 'Find a sitter' })).toBeOnTheScreen();
});

test('a draft is kept when the thread is closed and reopened', async () => {
  await renderApp('/messages');
  await pressControl(/Amélie/);
  await fillField('Your message', 'Half a thought');
  await pressControl('Back');
  await advanceTimers(1000);
  await pressControl(/Amélie/);
  expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Half a thought');
});

test('a message.new event that precedes the acknowledgement adds no duplicate', async () => {
  const { api, socketServer } = await renderChat();
  api.failNext(SEND_ROUTE, 503);
  await sendText('hello');
  const [{ id }] = getRequestBodies(api, SEND_ROUTE);
  await emitEvent(socketServer, 'message.new', { ...UNREAD_MESSAGE, id, senderId: USER.id, body: 'hello' });

  expect(screen.getAllByText('hello')).toHaveLength(1);
  expect(screen.queryByText('Sending…')).toBeNull();
});

test('a message.read event marks a sent message as read', async () => {
  const { socketServer } = await renderChat();
  await sendText('hello');
  const receipt = {
    ...PARTICIPANTS,
    readerId: PARTICIPANTS.providerId,
    sequence: 2,
    readAt: '2027-01-08T17:00:00Z',
  };
  await emitEvent(socketServer, 'message.read', receipt);
  expect(await screen.findByLabelText(/^Read, sent/)).toBeOnTheScreen();
});

test('a message received in the background is marked read only in the foreground', async () => {
  const { api, socketServer } = await renderChat();
  await setAppState('background');
  await emitEvent(socketServer, 'message.new', UNREAD_MESSAGE);
  await screen.findByText(UNREAD_MESSAGE.body);
  expect(getRequestBodies(api, READ_ROUTE)).toEqual([]);

  await setAppState('active');
  expect(getRequestBodies(api, READ_ROUTE)).toEqual([{ ...PARTICIPANTS, sequence: 2 }]);
});

test('Retry resends a refused message with the same id', async () => {
  const { api } = await renderChat();
  api.failNext(SEND_ROUTE, 409, { message: 'Refused.' });
  await sendText('hello');
  await pressControl('Retry');

  expect(await screen.findByLabelText(/^Sent /)).toBeOnTheScreen();
  const [firstRequest, secondRequest] = getRequestBodies(api, SEND_ROUTE);
  expect(secondRequest.id).toBe(firstRequest.id);
});

test('Discard removes a refused message', async () => {
  const { api } = await renderChat();
  api.failNext(SEND_ROUTE, 409, { message: 'Refused.' });
  await sendText('hello');
  await pressControl('Discard');
  await pressControl('Discard it');
  expect(screen.queryByText('hello')).toBeNull();
});

test('a message over the length limit cannot be sent', async () => {
  await renderChat();
  await fillField('Your message', 'a'.repeat(2003));
  expect(screen.getByText('That’s 3 characters over the limit of 2000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a conversation with a deleted user has no composer', async () => {
  await renderChat({ [CONVERSATION_ROUTE]: { ...CONVERSATION, canSend: false } });
  expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});
