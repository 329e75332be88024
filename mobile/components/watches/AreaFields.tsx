import type { LatLng } from '@machiakari/core/geo';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Place } from '@machiakari/core/api/places';
import { PlaceField } from '@/components/places/PlaceField';
import { PointPicker } from '@/components/places/PointPicker';
import { CategoryPicker } from '@/components/search/CategoryPicker';
import { RadiusPicker } from '@/components/search/RadiusPicker';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { editorWords } from '@/constants/i18n/watch-editor';
import { watchWords } from '@/constants/i18n/watches';
import { usePlaceName } from '@/hooks/use-place-name';
import type { DraftEditing } from '@/hooks/use-watch-form';
import { useLanguage, useWords } from '@/hooks/use-words';
import { placeNames } from '@/utils/place-names';
import { withCategories } from '@/utils/watch-draft';

export function AreaFields({ draft, change, problem }: DraftEditing & { problem: string | undefined }) {
  const words = useWords(editorWords);
  const { sources } = useWords(watchWords);
  const language = useLanguage();
  const { centerLat: lat, centerLng: lng, radiusKm, cityWide } = draft;
  const centre = lat === undefined || lng === undefined ? null : { lat, lng };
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
      <CategoryPicker
        label={words.categories}
        value={draft.categories}
        onChange={(codes) => change(withCategories(draft, codes))}
      />
      <CategoryPicker
        label={words.quiet}
        emptyLabel={words.noneQuiet}
        value={draft.quietCategories}
        onChange={(quietCategories) => change({ quietCategories })}
      />
      <Text kind="secondary">
        {words.quietHint + (draft.quietCategories.includes('fraud') ? words.fraudIsQuiet : '')}
      </Text>
      <MenuGroup>
        <MenuRow
          icon="location-city"
          label={words.cityWide}
          detail={words.cityWideHint}
          control={{ role: 'switch', checked: cityWide }}
          onPress={() => change({ cityWide: !cityWide })}
        />
        {centre && (
          <MenuRow
            icon="fact-check"
            label={sources}
            onPress={() => router.push({ pathname: '/sources', params: centre })}
          />
        )}
      </MenuGroup>
    </Section>
  );
}
