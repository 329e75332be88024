import { drawBadge } from '@machiakari/core/avatars/frames';
import type { AvatarSpec } from '@machiakari/core/avatars/spec';
import { memo } from 'react';
import { Picture } from './Picture';

interface Props {
  spec: AvatarSpec;
  category: string;
  size: number;
}

const lookOf = ({ spec, category, size }: Props) =>
  [category, size, ...spec.items.map(({ itemId }) => itemId)].join();

/** The figure in a round frame, for pins and rows. Each fetch brings new objects, so it compares what they show. */
export const AvatarBadge = memo(
  function AvatarBadge({ spec, category, size }: Props) {
    return <Picture drawing={drawBadge(spec, category)} size={size} />;
  },
  (before, after) => lookOf(before) === lookOf(after),
);
