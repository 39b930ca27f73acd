import { DAY } from '@maplehound/rules/time';
import { startSharedBackend } from '../helpers/sharedBackend.js';
import { testProcessorContract } from '../processorContract.js';

const { processor, clock } = await startSharedBackend();

testProcessorContract({
  processor,
  addCard: (ownerId) => processor.addCard(ownerId),
  addRefusedCard: (ownerId) => processor.addCard(ownerId, 'refused'),
  addBank: (providerId) => processor.addBank(providerId),
  lapseHold: () => clock.advance(8 * DAY),
});
