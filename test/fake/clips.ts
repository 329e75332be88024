export function fakeClips(_world) {
  return { routes: {} };
}
