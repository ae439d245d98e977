/** Returns the Auth UserRecord for `identifier`, which is `{ uid }` or `{ email }`, or null. */
export async function findLogin({ auth }, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}
