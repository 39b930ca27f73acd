import { CONFIRMED_STATUSES } from '@maplehound/rules/bookingStates';

/** Returns who set the current status: 'owner', 'provider', 'agent' or 'system'. */
export const getLastActor = ({ history }) => history.at(-1).by;

export const wasConfirmed = ({ history }) =>
  history.some(({ status }) => CONFIRMED_STATUSES.includes(status));

export const hasStarted = ({ history }) => history.some(({ status }) => status === 'in_progress');
