import type { Language } from '@machiakari/core/language';
import { commonWords } from '@/constants/i18n/common';
import { useDisplay } from '@/context/DisplayContext';
import { RequestFailure } from '@/services/http';

export function useLanguage(): Language {
  return useDisplay().language;
}

export function useWords<Words>(words: Record<Language, Words>): Words {
  return words[useLanguage()];
}

/** Puts any failure into words: the server's own where it gave some, else the cause. */
export function useFailureText(): (error: unknown) => string {
  const { failure } = useWords(commonWords);
  return (error) => {
    if (!(error instanceof RequestFailure)) return failure.unexpected;
    return error.kind === 'refused' ? error.message : failure[error.kind];
  };
}
