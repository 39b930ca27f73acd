/** A ticket about a booking keeps its row without the text, because an open one holds that booking's payout. */
export async function eraseUserTickets(tx, userId) {
  await tx.db('tickets').where({ userId, bookingId: null }).delete();
  await tx.db('tickets').where({ userId }).update({ body: '', answer: null });
}
