import type { AvatarSpec } from '@machiakari/core/avatars/spec';

/** The figure that a report's whole text describes, or null if it describes nobody. */
export function readDescription(_text: string, _seed: string): AvatarSpec | null {
  return null;
}
