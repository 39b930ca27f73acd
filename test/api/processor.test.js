import { DAY } from '@maplehound/rules/time';
import { sharedWorld } from '../helpers/sharedWorld.js';
import { testProcessorContract } from '../processorContract.js';

const { processor, clock } = await sharedWorld();

testProcessorContract({
  processor,
  addCard: (ownerId) => processor.addCard(ownerId),
  addRefusedCard: (ownerId) => processor.addCard(ownerId, 'refused'),
  addBank: (providerId) => processor.addBank(providerId),
  lapseHold: () => clock.advance(8 * DAY),
});
