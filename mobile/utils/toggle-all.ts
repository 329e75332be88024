export const includesAll = (chosen: readonly string[], group: readonly string[]) =>
  group.every((one) => chosen.includes(one));

/** Takes a group out of a choice if all of it is in; otherwise puts all of it in. */
export function toggleAll(chosen: readonly string[], group: readonly string[]): string[] {
  const others = chosen.filter((one) => !group.includes(one));
  return includesAll(chosen, group) ? others : [...others, ...group];
}
