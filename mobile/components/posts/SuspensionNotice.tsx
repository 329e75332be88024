import { Notice } from '@/components/ui/Notice';
import { myPostWords } from '@/constants/i18n/my-posts';
import { useStanding } from '@/hooks/use-own-posts';
import { useWords } from '@/hooks/use-words';

export function SuspensionNotice() {
  const words = useWords(myPostWords);
  const { suspended, reason } = useStanding() ?? {};
  if (!suspended) return null;
  return (
    <Notice
      warning
      icon="block"
      text={reason ? `${words.suspended}\n${words.reason(reason)}` : words.suspended}
    />
  );
}
