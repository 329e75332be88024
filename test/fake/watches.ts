export function fakeWatches(_world) {
  return { routes: {} };
}
