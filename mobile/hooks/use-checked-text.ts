import { issueText } from '@machiakari/core/api/common';
import { useState } from 'react';
import type { z } from 'zod';
import { useLanguage } from './use-words';

/** The text of a form with one field. What is wrong with it is said on submitting, never while it is being typed. */
export function useCheckedText(schema: z.ZodType<string>, initial = '') {
  const language = useLanguage();
  const [text, setText] = useState(initial);
  const [issue, setIssue] = useState<z.core.$ZodIssue>();

  return {
    text,
    problem: issue && issueText(issue, language),
    edit(typed: string) {
      setText(typed);
      setIssue(undefined);
    },
    submit(accept: (clean: string) => void) {
      const result = schema.safeParse(text);
      setIssue(result.error?.issues[0]);
      if (result.success) accept(result.data);
    },
  };
}
