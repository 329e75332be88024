import { issueText } from '@machiakari/core/api/common';
import { spotSchema } from '@machiakari/core/api/posts';
import type { LatLng } from '@machiakari/core/geo';
import { PlaceField } from '@/components/places/PlaceField';
import { PointPicker } from '@/components/places/PointPicker';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { composerWords } from '@/constants/i18n/composer';
import { usePlaceName } from '@/hooks/use-place-name';
import { useLanguage, useWords } from '@/hooks/use-words';

/** There is no pin until the member sets one: a default could publish where they are, or live. */
export function SpotStep({ spot, onChange }: { spot: LatLng | null; onChange: (spot: LatLng) => void }) {
  const words = useWords(composerWords);
  const language = useLanguage();
  const name = usePlaceName(spot);
  const issue = spot && spotSchema.safeParse(spot).error?.issues[0];
  return (
    <Section title={words.parts.spot}>
      <Notice icon="public" text={words.publicSpot} />
      <PlaceField
        label={words.findPlace}
        value={name ?? ''}
        error={issue && issueText(issue, language)}
        onPick={({ lat, lng }) => onChange({ lat, lng })}
      />
      <PointPicker point={spot} onChange={onChange} />
    </Section>
  );
}
