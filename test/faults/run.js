// `npm run faults -- --seed 7 --bookings 200`. The seed fixes the workload and the sequence of fault decisions.
import { parseArgs } from 'node:util';
import * as yup from 'yup';
import { runFaults } from './runFaults.js';

const MAX_PRINTED_VIOLATIONS = 5;
const positiveInteger = yup.number().integer().positive();

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, bookings: { type: 'string', default: '1000' } },
});
const { seed, bookings } = yup
  .object({ seed: positiveInteger, bookings: positiveInteger })
  .validateSync(values);

console.log(`Seed ${seed}, ${bookings} bookings`);
const { counts, violations } = await runFaults({ seed, bookingCount: bookings, onPhase: console.log });

for (const [group, groupCounts] of Object.entries(counts)) {
  console.log(`\n${group}`);
  for (const [name, count] of Object.entries(groupCounts).sort())
    console.log(`${String(count).padStart(8)}  ${name}`);
}

for (const [name, details] of Object.entries(violations)) {
  console.log(`\nVIOLATION: ${name} (${details.length})`);
  for (const detail of details.slice(0, MAX_PRINTED_VIOLATIONS)) console.log(`  ${detail}`);
  process.exitCode = 1;
}
if (!process.exitCode) console.log('\nNo violations.');
