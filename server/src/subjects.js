// Everything that the server answers, relays and sweeps, gathered from each subject's folder.
import { accountRoutes } from './accounts/routes.js';
import { forgetExpiredSessions } from './accounts/sessions.js';
import { forgetExpiredCodes } from './accounts/signInCodes.js';
import { applicationRoutes } from './applications/routes.js';
import { availabilityRoutes } from './availability/routes.js';
import { sweepDeadlines } from './bookings/moves.js';
import { bookingRoutes } from './bookings/routes.js';
import { cityRoutes } from './cities/routes.js';
import { serviceRoutes } from './core/serviceRoutes.js';
import { dogRoutes } from './dogs/routes.js';
import { sweepUnreadMessages } from './messages/reminders.js';
import { messageEvents, messageRelays, messageRoutes } from './messages/routes.js';
import { emailDueNotices } from './notices/emails.js';
import { noticeRoutes } from './notices/routes.js';
import { sweepOperations } from './payments/operations.js';
import { sweepPayouts } from './payments/payouts.js';
import { paymentRoutes } from './payments/routes.js';
import { sweepUnusedPhotos } from './photos/cleanup.js';
import { photoRoutes } from './photos/routes.js';
import { providerRoutes } from './providers/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { alertOnCall } from './tickets/emergencies.js';
import { ticketRoutes } from './tickets/routes.js';
import { walkEvents, walkRelays, walkRoutes } from './walks/routes.js';

export const clientEvents = { ...messageEvents, ...walkEvents };

/** Turn a published event's ids into what clients receive. An event with no relay is sent as published. */
export const relays = { ...messageRelays, ...walkRelays };

export const routes = {
  ...serviceRoutes(clientEvents),
  ...accountRoutes,
  ...applicationRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...cityRoutes,
  ...dogRoutes,
  ...messageRoutes,
  ...noticeRoutes,
  ...paymentRoutes,
  ...photoRoutes,
  ...providerRoutes,
  ...reviewRoutes,
  ...ticketRoutes,
  ...walkRoutes,
};

/** Each may leave work for those after it, so one pass in this order settles everything that is due. */
export const sweeps = [
  sweepDeadlines,
  sweepPayouts,
  sweepOperations,
  alertOnCall,
  sweepUnreadMessages,
  emailDueNotices,
  forgetExpiredCodes,
  forgetExpiredSessions,
  sweepUnusedPhotos,
];
