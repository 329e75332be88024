import type { Place } from '@machiakari/core/api/places';
import type { LatLng } from '@machiakari/core/geo';
import { useState } from 'react';
import { PlaceField } from '@/components/places/PlaceField';
import { PointPicker } from '@/components/places/PointPicker';
import { RadiusPicker } from '@/components/search/RadiusPicker';
import { Section } from '@/components/ui/Section';
import { editorWords } from '@/constants/i18n/watch-editor';
import { usePlaceName } from '@/hooks/use-place-name';
import type { DraftEditing } from '@/hooks/use-watch-form';
import { useLanguage, useWords } from '@/hooks/use-words';
import { placeNames } from '@/utils/place-names';
import { draftCentre } from '@/utils/watch-draft';

export function AreaFields({ draft, change, problem }: DraftEditing & { problem: string | undefined }) {
  const words = useWords(editorWords);
  const language = useLanguage();
  const { radiusKm } = draft;
  const centre = draftCentre(draft) ?? null;
  const [picked, setPicked] = useState<Place>();
  const nearestTown = usePlaceName(centre);

  function centreOn(point: LatLng, place?: Place) {
    setPicked(place);
    change({ centerLat: point.lat, centerLng: point.lng });
  }

  return (
    <Section title={words.area}>
      <PlaceField
        label={words.centre}
        value={picked ? placeNames(picked, language).own : (nearestTown ?? '')}
        error={problem}
        onPick={(place) => centreOn(place, place)}
      />
      <PointPicker point={centre} radiusKm={radiusKm} onChange={centreOn} />
      <RadiusPicker value={radiusKm} onChange={(km) => change({ radiusKm: km })} />
    </Section>
  );
}
