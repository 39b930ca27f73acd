import { WALK_WINDOW_START, createMatchedWalk } from '../../helpers/bookings.js';
import { getButton, pressButton, pressDialogButton } from './actions.js';

export const HOME_POSITION = { latitude: 43.652, longitude: -79.41, accuracy: 5 };
const LOCATION_GRANTED = { permissions: ['geolocation'], geolocation: HOME_POSITION };

/** Creates a matched walk, and presses Start in the walker's app. Adds `walkerPage` to the walk fixture. */
export async function startWalkInApp({ backend, openApp }, contextOptions = LOCATION_GRANTED) {
  const fixture = await createMatchedWalk(backend);
  backend.clock.set(WALK_WINDOW_START);
  const walkerPage = await openApp(fixture.walker, `/walks/${fixture.walk.id}`, contextOptions);
  await pressButton(walkerPage, 'Start walk');
  await getButton(walkerPage, 'End walk').waitFor();
  return { ...fixture, walkerPage };
}

export async function endWalkInApp(walkerPage) {
  await pressButton(walkerPage, 'End walk');
  await pressDialogButton(walkerPage, 'End walk');
}

export const getTimelineItems = (page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
