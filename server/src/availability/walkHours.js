import { minutesOf, timeOf } from '@maplehound/rules/time';
import { joinSlots } from '@maplehound/rules/walkSlots';
import { inTransaction } from '../core/database.js';
import { invalid } from '../core/errors.js';
import { lockProvider } from '../providers/profiles.js';
import { bookableRange } from './calendar.js';

const datesOffOf = (ctx, providerId) => ctx.db('availability').where({ providerId, serviceType: 'walk' });

export async function showWalkHours(ctx, providerId) {
  const slots = await ctx.db('walkSlots').where({ providerId }).orderBy(['weekday', 'startMinute']);
  return {
    slots: slots.map((slot) => ({
      weekday: slot.weekday,
      startTime: timeOf(slot.startMinute),
      endTime: timeOf(slot.endMinute),
    })),
    datesOff: await datesOffOf(ctx, providerId).orderBy('date').pluck('date'),
  };
}

/** Replaces the week and the dates off. Walks that are already matched stay. */
export const saveWalkHours = (ctx, { id: providerId, city }, { slots, datesOff }) =>
  inTransaction(ctx, async (tx) => {
    const { from, to } = await bookableRange(tx, city);
    if (datesOff.some((date) => date > to))
      throw invalid({ datesOff: 'Dates can be up to 12 months ahead.' });
    await lockProvider(tx, providerId);

    await tx.db('walkSlots').where({ providerId }).delete();
    await datesOffOf(tx, providerId).delete();
    const slotRows = joinSlots(slots).map((slot) => ({
      providerId,
      weekday: slot.weekday,
      startMinute: minutesOf(slot.startTime),
      endMinute: minutesOf(slot.endTime),
    }));
    const dateRows = [...new Set(datesOff)]
      .filter((date) => date >= from)
      .map((date) => ({ providerId, serviceType: 'walk', date, available: false }));
    if (slotRows.length > 0) await tx.db('walkSlots').insert(slotRows);
    if (dateRows.length > 0) await tx.db('availability').insert(dateRows);
    return showWalkHours(tx, providerId);
  });
