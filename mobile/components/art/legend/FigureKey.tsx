import type { AvatarSpec } from '@machiakari/core/avatars/spec';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { legendWords } from '@/constants/i18n/art';
import { useWords } from '@/hooks/use-words';
import { AvatarBadge } from '../AvatarBadge';
import { Explanation } from './Explanation';

const OUTFIT: AvatarSpec['items'] = [
  { slot: 'hair', itemId: 'short_hair:black' },
  { slot: 'top', itemId: 'zip_jacket:green' },
  { slot: 'bottom', itemId: 'jeans:navy' },
  { slot: 'accessory', itemId: 'sneakers:white' },
];

const EXAMPLES = [
  ['described', OUTFIT],
  ['hatched', OUTFIT.map(({ slot, itemId }) => ({ slot, itemId: itemId.replace(/:.*/, '') }))],
  ['dashed', []],
] as const;

export function FigureKey() {
  const words = useWords(legendWords);
  return (
    <Section title={words.figures}>
      <Card>
        {EXAMPLES.map(([name, items]) => (
          <Explanation key={name} {...words[name]}>
            <AvatarBadge spec={{ seed: name, items: [...items] }} category="child_approach" size={76} />
          </Explanation>
        ))}
      </Card>
    </Section>
  );
}
