import { LIMITS } from '@machiakari/core/limits';
import { visibleLength } from '@machiakari/core/text';
import { useState } from 'react';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { composerWords } from '@/constants/i18n/composer';
import { useWords } from '@/hooks/use-words';

interface Props {
  note: string;
  fits: boolean;
  onChange: (note: string) => void;
}

/** The text is kept exactly as typed, even past the limit: kana often shrink when they are converted to kanji. */
export function NoteStep({ note, fits, onChange }: Props) {
  const words = useWords(composerWords);
  const [typing, setTyping] = useState(false);
  return (
    <Section title={words.parts.note}>
      <Field
        multiline
        label={words.noteLabel}
        placeholder={words.notePlaceholder}
        value={note}
        hint={words.noteHint}
        error={note && !fits && !typing ? words.noteHint : null}
        counter={{ length: visibleLength(note.trim()), most: LIMITS.postNoteLength.most }}
        onChangeText={onChange}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
    </Section>
  );
}
