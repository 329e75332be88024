const FRAME = /^\s+at .*$/gm;

/**
 * The same error with only its kind and the place in the code. A message can quote anything, such as an address,
 * coordinates or a note, and no filter could know them all, so none of it leaves the phone.
 */
export function anonymise(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack.replace(message, '').match(FRAME) ?? [];
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
