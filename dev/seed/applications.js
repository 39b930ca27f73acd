export async function seedApplications(_backend, _users) {}
