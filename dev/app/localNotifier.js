import { createEmitter } from '@maplehound/app/src/utils/store';
import { EVENTS } from '@maplehound/rules/events';
import { STATUSES } from '@maplehound/rules/words';

function formatMessage({ serviceType, status }) {
  const subject = serviceType === 'walk' ? 'walk' : `${serviceType} booking`;
  if (status === 'requested') return `You have a new ${serviceType} request.`;
  if (status === 'in_progress') return `Your ${subject} has started.`;
  if (status === 'expired') return `Your ${serviceType} request has expired.`;
  return `Your ${subject} is ${STATUSES[status].label.toLowerCase()}.`;
}

/** A Notifier that emits a message for each `booking.status` event that lists the user in `newsFor`. */
export function createLocalNotifier() {
  const emitter = createEmitter();
  return {
    onMessage: emitter.subscribe,
    register: ({ userId, socket }) =>
      socket.on(EVENTS.bookingStatus, (event) => {
        if (event.newsFor.includes(userId))
          emitter.emit({ text: formatMessage(event), bookingId: event.bookingId });
      }),
  };
}
