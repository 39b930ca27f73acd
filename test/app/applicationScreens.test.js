import { act, screen } from '@testing-library/react-native';
import { pickPhotos } from '../../app/src/utils/pickPhoto';
import { LISTING, createApplicationRoutes, createApproval, createPhoto } from './standIns/application';
import { setPermission } from './standIns/expoLocation';
import { createDevice } from './support/device';
import { advanceTimers, fillField, pressControl, renderApp } from './support/renderApp';

jest.mock('../../app/src/utils/pickPhoto');

const renderProvider = (path, status, options) =>
  renderApp(path, createDevice({ role: 'provider', routes: createApplicationRoutes(status), ...options }));

const getLastBody = (api, route) => api.getRequests(route).at(-1).body;

async function renderWizardStep(stepIndex) {
  const device = await renderProvider('/application/form', 'draft');
  for (let index = 0; index < stepIndex; index += 1) await pressControl('Continue');
  return device;
}

async function giveConsent() {
  await pressControl(/^ID check/, 'checkbox');
  await pressControl(/^Background check/, 'checkbox');
}

test('Home shows the benefits to a provider who has not applied', async () => {
  await renderProvider('/', 'draft');
  expect(await screen.findByText('Free insurance')).toBeOnTheScreen();
});

test('the status screen refetches on an application notice', async () => {
  const { api, socketServer } = await renderProvider('/', 'pending');
  await screen.findByText('Pending');
  api.setRoute(
    'GET /application/status',
    createApproval('rejected', { reason: 'Add a photo of your yard.' }),
  );
  act(() => socketServer.emitEvent('notice.new', { id: 1, kind: 'applicationRejected' }));
  expect(await screen.findByText('Add a photo of your yard.')).toBeOnTheScreen();
});

test('an incomplete bio is saved to the draft after a pause', async () => {
  const { api } = await renderWizardStep(0);
  await fillField('About you', 'I love');
  await screen.findByText('Draft saved');
  expect(getLastBody(api, 'PUT /application/draft').bio).toBe('I love');
});

test('a short bio blocks the next step', async () => {
  await renderWizardStep(0);
  await fillField('About you', 'I love dogs.');
  await pressControl('Continue');
  expect(await screen.findByText('Write at least 100 characters about yourself.')).toBeOnTheScreen();
});

test('two photos block the next step', async () => {
  await renderWizardStep(1);
  await pressControl('Remove photo 2');
  await pressControl('Continue');
  expect(await screen.findByText('Add at least 3 photos.')).toBeOnTheScreen();
});

test('a picked photo shows a progress bar until it is uploaded', async () => {
  const { api } = await renderWizardStep(1);
  pickPhotos.mockResolvedValue(['file:///photo.jpg']);
  api.setRoute('POST /photos', createPhoto(4));
  api.setDelay(500);
  await pressControl('Add photos');
  expect(screen.getByLabelText('Uploading a photo')).toBeOnTheScreen();
  await advanceTimers(500);
  expect(await screen.findByLabelText('Remove photo 4')).toBeOnTheScreen();
});

test('the walk offer shows the city’s rates', async () => {
  await renderWizardStep(4);
  expect(await screen.findByText(/\$25 for 30 minutes, \$40 for 60/)).toBeOnTheScreen();
});

test('no active service blocks the next step', async () => {
  await renderWizardStep(4);
  await pressControl(/^Boarding/, 'checkbox');
  await pressControl(/^Walks/, 'checkbox');
  await pressControl('Continue');
  expect(await screen.findByText('Choose at least one service.')).toBeOnTheScreen();
});

test('submitting sends the listing with both consents', async () => {
  const { api } = await renderWizardStep(5);
  await giveConsent();
  await pressControl('Submit application');
  expect(getLastBody(api, 'POST /application/submit')).toMatchObject({
    bio: LISTING.bio,
    idConsent: true,
    backgroundConsent: true,
  });
});

test('submitting offline shows a message and is not sent on reconnect', async () => {
  const { api } = await renderWizardStep(5);
  await giveConsent();
  api.setOffline(true);
  await pressControl('Submit application');
  await screen.findByText(/Check your connection/);
  api.setOffline(false);
  await advanceTimers(30_000);
  expect(api.getRequests('POST /application/submit')).toEqual([]);
});

test('a field error from the server opens that field’s step', async () => {
  const { api } = await renderWizardStep(5);
  api.failNext('POST /application/submit', 422, { fields: { photos: 'Add it again.' } });
  await giveConsent();
  await pressControl('Submit application');
  expect(await screen.findByText('Add it again.')).toBeOnTheScreen();
});

test('I4: the editor sends a typed rate and an unchanged rate as cents', async () => {
  const { api } = await renderProvider('/application/edit/services', 'approved');
  await fillField('Boarding: Extra dog ($)', '25,00');
  await pressControl('Save changes');
  expect(getLastBody(api, 'PUT /application/listing').offers.boarding).toEqual({
    active: true,
    rateCents: 5250,
    extraDogRateCents: 2500,
  });
});

test('the editor refuses to save with no active service', async () => {
  await renderProvider('/application/edit/services', 'approved');
  await pressControl(/^Boarding/, 'checkbox');
  await pressControl(/^Walks/, 'checkbox');
  await pressControl('Save changes');
  expect(await screen.findByText('Choose at least one service.')).toBeOnTheScreen();
});

test('with no map, the position comes from the device', async () => {
  const { api } = await renderProvider('/application/edit/address', 'approved', { isMapAvailable: false });
  await pressControl('Use my location');
  await pressControl('Save changes');
  expect(getLastBody(api, 'PUT /application/listing').position).toEqual({ lat: 43.652, lng: -79.41 });
});

test('with no map and no location permission, the city centre can be chosen', async () => {
  setPermission({ granted: false });
  const { api } = await renderProvider('/application/edit/address', 'approved', { isMapAvailable: false });
  await pressControl('Use my location');
  await pressControl('Use the city centre for now');
  await pressControl('Save changes');
  expect(getLastBody(api, 'PUT /application/listing').position).toEqual({ lat: 43.653, lng: -79.384 });
});
