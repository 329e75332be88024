import { CategoryPicker } from '@/components/search/CategoryPicker';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { editorWords } from '@/constants/i18n/watch-editor';
import type { DraftEditing } from '@/hooks/use-watch-form';
import { useWords } from '@/hooks/use-words';
import { withCategories } from '@/utils/watch-draft';
import { CoverageNotice } from './CoverageNotice';

export function CategoryFields({ draft, change }: DraftEditing) {
  const words = useWords(editorWords);
  const { categories, cityWide } = draft;
  return (
    <Section title={words.what}>
      <CategoryPicker
        label={words.categories}
        value={categories}
        onChange={(codes) => change(withCategories(draft, codes))}
      />
      <CoverageNotice draft={draft} />
      <MenuGroup>
        <MenuRow
          icon="location-city"
          label={words.cityWide}
          detail={words.cityWideHint}
          control={{ role: 'switch', checked: cityWide }}
          onPress={() => change({ cityWide: !cityWide })}
        />
      </MenuGroup>
    </Section>
  );
}
