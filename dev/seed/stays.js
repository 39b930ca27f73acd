import { addDays } from '@maplehound/rules/time';
import { localDate } from '@maplehound/server/core/zones';
import { createBooking } from '../userClient.js';

/** Requests a stay that starts `daysAhead` days from the clock's date. `nights: 0` requests daycare. */
export function requestSeedStay(
  backend,
  owner,
  sitter,
  { daysAhead, nights, dogs = [owner.dogs[0]], notes },
) {
  const startDate = addDays(localDate(backend.clock.now(), 'America/Toronto'), daysAhead);
  const schedule =
    nights === 0
      ? { serviceType: 'daycare', startTime: '08:30', endTime: '17:30' }
      : { serviceType: 'boarding', startTime: '17:00', endTime: '10:00' };
  return createBooking(owner, '/bookings', {
    ...schedule,
    providerId: sitter.id,
    dogIds: dogs.map((dog) => dog.id),
    startDate,
    endDate: addDays(startDate, nights),
    notes,
  });
}

export async function createAcceptedSeedStay(backend, owner, sitter, options) {
  const stay = await requestSeedStay(backend, owner, sitter, options);
  await sitter.ok.post(`/bookings/${stay.id}/accept`);
  return stay;
}
