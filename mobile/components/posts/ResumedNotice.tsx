import { useState } from 'react';
import { Question } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { composerWords } from '@/constants/i18n/composer';
import { useWords } from '@/hooks/use-words';

/** Says that the form holds an earlier draft, and offers to throw that away. */
export function ResumedNotice({ onDiscard }: { onDiscard: () => void }) {
  const words = useWords(composerWords);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice
        icon="history"
        text={words.resumed}
        action={{ label: words.startOver, onPress: () => setAsking(true) }}
      />
      {asking && (
        <Question
          destructive
          {...words.startOverQuestion}
          confirm={{ label: words.startOver, onPress: onDiscard }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
