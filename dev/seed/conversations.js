export async function seedConversations(_backend, _users) {}
