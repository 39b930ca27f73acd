import { formatDay, formatTime } from '@maplehound/rules/format';
import { MAX_MONTHS_AHEAD } from '@maplehound/rules/limits';
import { lastBookableDate } from '@maplehound/rules/time';
import { invalid } from '../core/errors.js';
import { instantOf, localDate } from '../core/zones.js';

/** The instant of the input's `start` or `end` in that city. It must exist, be ahead, and not too far ahead. */
export function bookableInstant(ctx, city, input, edge) {
  const [dateField, timeField] = [`${edge}Date`, `${edge}Time`];
  const [date, time] = [input[dateField], input[timeField]];
  const today = localDate(ctx.clock.now(), city.timeZone);
  if (date < today) throw invalid({ [dateField]: `${formatDay(date)} has already passed.` });
  if (date > lastBookableDate(today))
    throw invalid({ [dateField]: `Dates can be up to ${MAX_MONTHS_AHEAD} months ahead.` });

  const instant = instantOf(date, time, city.timeZone);
  if (!instant)
    throw invalid({
      [timeField]: `The clocks skip ${formatTime(time)} on ${formatDay(date)}. Choose another time.`,
    });
  if (instant <= ctx.clock.now())
    throw invalid({ [timeField]: `${formatTime(time)} has already passed in ${city.city}.` });
  return instant;
}
