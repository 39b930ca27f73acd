export async function seedTickets(_backend, _users) {}
