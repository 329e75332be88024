import { StyleSheet, View } from 'react-native';
import { LocatingDialog } from '@/components/places/LocatingDialog';
import { PlaceField } from '@/components/places/PlaceField';
import { categoryWords } from '@/constants/i18n/categories';
import { placeWords } from '@/constants/i18n/places';
import { searchWords } from '@/constants/i18n/search';
import { useDisplay } from '@/context/DisplayContext';
import { useLocating } from '@/hooks/use-locating';
import type { Search } from '@/hooks/use-search';
import { useWords } from '@/hooks/use-words';
import { AttributeChips } from './AttributeChips';
import { CategoryPicker } from './CategoryPicker';
import { KeywordField } from './KeywordField';
import { PeriodPicker } from './PeriodPicker';
import { RadiusPicker } from './RadiusPicker';

const LEAST_HALF = 136;

/** Every condition takes effect as it is set. */
export function SearchForm({
  search: { filter, circle, placeName, change, centreOn, pick },
}: {
  search: Search;
}) {
  const words = useWords(searchWords);
  const { useMyLocation: nearMe } = useWords(placeWords);
  const { title: categories } = useWords(categoryWords);
  const locating = useLocating((point) => centreOn(point));
  const half = { flexGrow: 1, flexBasis: LEAST_HALF * useDisplay().textScale };

  return (
    <View style={styles.form}>
      <PlaceField
        label={words.place}
        value={placeName ?? ''}
        onPick={pick}
        onClear={() => centreOn()}
        shortcut={{
          icon: 'my-location',
          label: nearMe,
          disabled: locating.step === 'searching',
          onPress: locating.start,
        }}
      />
      {circle && <RadiusPicker value={circle.radiusKm} onChange={(radiusKm) => change({ radiusKm })} />}
      <View style={styles.pair}>
        <View style={half}>
          <CategoryPicker
            label={categories}
            value={filter.categories ?? []}
            onChange={(chosen) => change({ categories: chosen })}
          />
        </View>
        <View style={half}>
          <PeriodPicker value={filter} onChange={change} />
        </View>
      </View>
      <KeywordField initial={filter.q ?? ''} onChange={(q) => change({ q })} />
      <AttributeChips value={filter.attributes ?? []} onChange={(attributes) => change({ attributes })} />
      <LocatingDialog locating={locating} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
