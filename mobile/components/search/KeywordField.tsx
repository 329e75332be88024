import { LIMITS } from '@machiakari/core/limits';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Field } from '@/components/ui/Field';
import { searchWords } from '@/constants/i18n/search';
import { useWords } from '@/hooks/use-words';

const PAUSE_MS = 400;

/** The text is its own, so that nothing rewrites it while a Japanese keyboard is composing. */
export function KeywordField({
  initial,
  onChange,
}: {
  initial: string;
  onChange: (keywords: string) => void;
}) {
  const words = useWords(searchWords);
  const [text, setText] = useState(initial);
  const tooLong = (typed: string) => typed.trim().length > LIMITS.keywordLength;
  const search = useDebouncedCallback((typed: string) => tooLong(typed) || onChange(typed.trim()), PAUSE_MS);

  function type(typed: string) {
    setText(typed);
    search(typed);
  }

  return (
    <Field
      label={words.keyword}
      value={text}
      placeholder={words.keywordExample}
      error={tooLong(text) ? words.keywordTooLong(LIMITS.keywordLength) : undefined}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      onChangeText={type}
      onSubmitEditing={() => search.flush()}
      onBlur={() => search.flush()}
    />
  );
}
