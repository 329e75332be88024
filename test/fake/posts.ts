export function fakePosts(_world) {
  return { routes: {} };
}
