import { screen, waitFor } from '@testing-library/react-native';
import { USER } from './standIns/accounts';
import { NOTICE, toSinglePage } from './standIns/messages';
import { createDevice } from './support/device';
import { pressControl, renderApp } from './support/renderApp';

const createDualRoleDevice = () =>
  createDevice({ routes: { 'GET /me': { ...USER, roles: ['owner', 'provider'] } } });

test('the More tab shows the unread notice count', async () => {
  await renderApp('/', createDevice({ routes: { 'GET /notices/unread-count': { count: 100 } } }));
  const badge = await screen.findByLabelText('99+ unread');
  expect(screen.getByRole('tab', { name: /More/ })).toContainElement(badge);
});

test('opening Notices marks the listed notices read', async () => {
  const { api } = await renderApp('/notices');
  await waitFor(() =>
    expect(api.getRequests('POST /notices/read')).toMatchObject([{ body: { throughId: NOTICE.id } }]),
  );
});

test('a notice for the other role switches role and opens its tab', async () => {
  await renderApp('/notices', createDualRoleDevice());
  await pressControl(new RegExp(NOTICE.title));
  expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeOnTheScreen();
});

test('a link to a tab of the other role switches role', async () => {
  await renderApp('/jobs', createDualRoleDevice());
  expect(await screen.findByRole('tab', { name: 'Jobs', selected: true })).toBeOnTheScreen();
});

test('Notices has an empty state', async () => {
  await renderApp('/notices', createDevice({ routes: { 'GET /notices': toSinglePage([]) } }));
  expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
});
