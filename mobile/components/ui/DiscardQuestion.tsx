import { commonWords } from '@/constants/i18n/common';
import type { LeaveGuard } from '@/hooks/use-leave-guard';
import { useWords } from '@/hooks/use-words';
import { Question } from './Dialog';

export function DiscardQuestion({ guard: { asking } }: { guard: LeaveGuard }) {
  const { title, body, confirm, keep } = useWords(commonWords).discard;
  if (!asking) return null;
  return (
    <Question
      destructive
      title={title}
      body={body}
      confirm={{ label: confirm, onPress: asking.leave }}
      cancelLabel={keep}
      onClose={asking.stay}
    />
  );
}
