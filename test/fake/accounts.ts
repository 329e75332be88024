export function fakeAccounts(_world) {
  return { routes: {} };
}
