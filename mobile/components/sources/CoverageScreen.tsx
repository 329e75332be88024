import type { Cover, Coverage, Source } from '@machiakari/core/api/sources';
import type { LatLng } from '@machiakari/core/geo';
import { PlaceField } from '@/components/places/PlaceField';
import { Notice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { sourceWords } from '@/constants/i18n/sources';
import { useCoverage } from '@/hooks/use-coverage';
import { useLanguage, useWords } from '@/hooks/use-words';
import { placeNames } from '@/utils/place-names';
import { BEST_FIRST } from './cover-looks';
import { CoverageSummary } from './CoverageSummary';
import { CoverCard } from './CoverCard';
import { SourceCard } from './SourceCard';

type Row = Source | { cover: Cover; codes: string[] };

function rowsOf({ items, categories }: Coverage): Row[] {
  const covers = BEST_FIRST.map((cover) => ({
    cover,
    codes: categories.flatMap((category) => (category.cover === cover ? category.code : [])),
  }));
  return items.length > 0 ? [...items, ...covers.filter(({ codes }) => codes.length > 0)] : [];
}

interface Props {
  point: LatLng | undefined;
  onMove: (point: LatLng | undefined) => void;
}

export function CoverageScreen({ point, onMove }: Props) {
  const words = useWords(sourceWords);
  const language = useLanguage();
  const { coverage, ...loading } = useCoverage(point);
  const place = coverage?.place;
  const placeName = language === 'ja' ? place?.name : place?.nameEn;
  return (
    <Screen title={words.title} summary={coverage && (placeName ?? words.nation)}>
      <RowList
        rows={{ ...loading, items: coverage && rowsOf(coverage) }}
        keyOf={(row) => ('cover' in row ? row.cover : `source ${row.name.ja}`)}
        groupOf={(row) => words.groups['cover' in row ? 'categories' : 'sources']}
        renderRow={(row) => ('cover' in row ? <CoverCard {...row} /> : <SourceCard source={row} />)}
        empty={{ icon: 'visibility-off', ...words.empty }}
        header={
          <>
            <PlaceField
              label={words.choosePlace}
              value={place ? placeNames(place, language).own : undefined}
              onPick={onMove}
              onClear={() => onMove(undefined)}
            />
            {point && place === null && <Notice text={words.outsideJapan} />}
            {!!coverage?.items.length && <CoverageSummary coverage={coverage} />}
          </>
        }
      />
    </Screen>
  );
}
