import { useState } from 'react';
import { useCategorySummary } from '@/hooks/use-categories';
import { CategoryDialog, type CategoryChoosing } from './CategoryDialog';
import { ChoiceField } from './ChoiceField';

/** Choosing none means all, unless `emptyLabel` says otherwise. */
export function CategoryPicker({ emptyLabel, ...choosing }: CategoryChoosing & { emptyLabel?: string }) {
  const [open, setOpen] = useState(false);
  const summary = useCategorySummary(choosing.value, emptyLabel);
  return (
    <>
      <ChoiceField label={choosing.label} value={summary} onPress={() => setOpen(true)} />
      {open && <CategoryDialog {...choosing} onClose={() => setOpen(false)} />}
    </>
  );
}
