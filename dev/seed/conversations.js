import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@maplehound/rules/time';
import { drawPark, saveSvgPhoto } from './pictures.js';

const MESSAGE_INTERVAL_MS = 4 * MINUTE;

/** Each message is `[sender, body]`, where a null `body` is a photo. The last `unreadCount` messages stay unread. */
function buildScripts({ owners: [alex, mei, tom, nadia], providers: [amelie, sam, raj] }) {
  return [
    {
      owner: alex,
      provider: sam,
      ageMs: 3 * DAY,
      messages: [
        [alex, 'Hi Sam! Biscuit’s harness is on the hook by the side door today.'],
        [sam, 'Found it, thanks. We’re heading to the park.'],
        [sam, null],
        [alex, 'Look at that face. Thank you!'],
      ],
    },
    {
      owner: tom,
      provider: amelie,
      ageMs: 2 * DAY,
      messages: [
        [tom, 'Hello, do you have room for Moose for a day? He’s big, but very gentle.'],
        [amelie, 'I do, and big dogs are welcome. Please bring his lunch and a towel.'],
        [tom, 'Will do. I’ll send the request this week.'],
      ],
    },
    {
      owner: alex,
      provider: amelie,
      ageMs: DAY,
      messages: [
        [
          alex,
          'Hi Amélie! We’re away for three nights in a few weeks. Could you take both Biscuit and Juno?',
        ],
        [amelie, 'I’d love to. Is there anything new in their routine?'],
        [alex, 'Only that Biscuit can’t have chicken. We’ll pack his food.'],
      ],
    },
    {
      owner: alex,
      provider: raj,
      ageMs: 4 * HOUR,
      messages: [
        [alex, 'Hi Raj, would Juno be the only dog with you for daycare?'],
        [raj, 'She would. I take one guest at a time, and we walk at ten and at two.'],
        [alex, 'That sounds just right. I’ll send a request.'],
      ],
    },
    {
      owner: nadia,
      provider: amelie,
      ageMs: 2 * HOUR,
      unreadCount: 1,
      messages: [
        [nadia, 'Hi! I just sent a request for Olive. Could we drop by first, so that she can meet you?'],
      ],
    },
    {
      owner: alex,
      provider: amelie,
      ageMs: HOUR,
      unreadCount: 2,
      messages: [
        [alex, 'Thanks for accepting so quickly!'],
        [amelie, null],
        [amelie, 'My pleasure. This is the park where we go every morning. They’ll sleep well!'],
      ],
    },
    {
      owner: mei,
      provider: sam,
      ageMs: 30 * MINUTE,
      unreadCount: 1,
      messages: [
        [sam, 'Hi Mei, I’m walking Pepper today. Is there anything that I should know?'],
        [mei, 'She barks at skateboards, but a treat brings her right back.'],
      ],
    },
  ];
}

async function sendScript(backend, { owner, provider, messages, unreadCount = 0 }) {
  const participants = { ownerId: owner.id, providerId: provider.id };
  for (const [index, [sender, body]] of messages.entries()) {
    const content = body
      ? { body }
      : { photoId: await saveSvgPhoto(backend.ctx, sender.id, drawPark(index)) };
    const { sequence } = await sender.ok.post('/events/message.send', {
      id: randomUUID(),
      ...participants,
      ...content,
    });
    backend.clock.advance(MESSAGE_INTERVAL_MS);
    const recipient = sender === owner ? provider : owner;
    if (index < messages.length - unreadCount)
      await recipient.ok.post('/events/message.read', { ...participants, sequence });
  }
}

export async function seedConversations(backend, users) {
  const now = +backend.clock.now();
  for (const script of buildScripts(users)) {
    backend.clock.set(now - script.ageMs);
    await sendScript(backend, script);
  }
  backend.clock.set(now);
  // Otherwise every notice of the seeded booking history would count as unread.
  await backend
    .db('notices')
    .where('createdAt', '<', new Date(now - DAY))
    .update({ readAt: new Date(now) });
}
