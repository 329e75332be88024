import { CATEGORY_CODES, categoryOf, type CategoryFamily } from '@machiakari/core/categories';
import { HOUR_MS } from '@machiakari/core/time';
import { useQuery } from '@tanstack/react-query';
import { categoryWords } from '@/constants/i18n/categories';
import { useSession } from '@/context/SessionContext';
import { fetchCategories } from '@/services/incidents';
import { useLanguage, useWords } from './use-words';

export interface CategoryChoice {
  code: string;
  label: string;
  family: CategoryFamily;
}

/** The categories that can be chosen: the server's, or until it answers those that this release knows. */
export function useCategoryChoices(): CategoryChoice[] {
  const { http } = useSession();
  const language = useLanguage();
  const { data } = useQuery({
    queryKey: ['categories'],
    queryFn: () => fetchCategories(http),
    staleTime: HOUR_MS,
  });
  const named = data
    ?.filter(({ active }) => active)
    .map(({ code, labelJa, labelEn }) => ({ code, label: language === 'ja' ? labelJa : labelEn }));
  return (named ?? CATEGORY_CODES.map((code) => ({ code, label: categoryOf(code)[language] }))).map(
    (choice) => ({ ...choice, family: categoryOf(choice.code).family }),
  );
}

/** A choice of categories in a few words: "All categories", "Theft", or "Theft +2". */
export function useCategorySummary(chosen: readonly string[], emptyLabel?: string): string {
  const words = useWords(categoryWords);
  const language = useLanguage();
  const choices = useCategoryChoices();
  const [first, ...others] = chosen;
  if (first === undefined) return emptyLabel ?? words.all;
  const name = choices.find(({ code }) => code === first)?.label ?? categoryOf(first)[language];
  return others.length > 0 ? words.several(name, others.length) : name;
}
