import { categoryGlyph } from '@machiakari/core/art/category-glyphs';
import { drawGlyph } from '@machiakari/core/art/glyph';
import { Picture } from './Picture';

interface Props {
  category: string;
  attributes?: readonly string[];
  size: number;
  color: string;
}

export function CategoryGlyph({ category, attributes, size, color }: Props) {
  return <Picture drawing={drawGlyph(categoryGlyph(category, attributes), color)} size={size} />;
}
