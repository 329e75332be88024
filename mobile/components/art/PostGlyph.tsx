import type { PostType } from '@machiakari/core/api/posts';
import { drawGlyph } from '@machiakari/core/art/glyph';
import { POST_GLYPHS } from '@machiakari/core/art/post-glyphs';
import { Picture } from './Picture';

interface Props {
  type: PostType;
  size: number;
  color: string;
}

export function PostGlyph({ type, size, color }: Props) {
  return <Picture drawing={drawGlyph(POST_GLYPHS[type], color)} size={size} />;
}
