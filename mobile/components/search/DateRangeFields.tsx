import { jstParts } from '@machiakari/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { searchWords } from '@/constants/i18n/search';
import { useWords } from '@/hooks/use-words';
import { readTypedDay, writtenDay } from '@/utils/typed-day';
import type { Period } from '@/utils/view-address';

const ENDS = ['from', 'to'] as const;

export interface PeriodChoosing {
  value: Period;
  onChange: (period: Period) => void;
}

/** The first and last day, typed. Either may be left open. */
export function DateRangeFields({ value, onChange }: PeriodChoosing) {
  const words = useWords(searchWords);
  const [typed, setTyped] = useState({
    from: value.from ? writtenDay(value.from) : '',
    to: value.to ? writtenDay(value.to) : '',
  });
  const [submitted, setSubmitted] = useState(false);

  const first = readTypedDay(typed.from, 'first');
  const last = readTypedDay(typed.to, 'last');
  const reversed = first.day && last.day && first.day > last.day ? 'reversed' : undefined;
  const problems = { from: first.problem, to: last.problem ?? reversed } as const;
  const year = jstParts(new Date()).year - 1;
  const examples = { from: `${year}/4/1`, to: `${year}/9/30` };

  function submit() {
    setSubmitted(true);
    if (!problems.from && !problems.to) onChange({ from: first.day, to: last.day });
  }

  return (
    <>
      <View style={styles.row}>
        {ENDS.map((end) => (
          <View key={end} style={styles.end}>
            <Field
              label={words[end]}
              value={typed[end]}
              placeholder={words.example(examples[end])}
              error={submitted && problems[end] ? words.dayProblems[problems[end]] : undefined}
              keyboardType="numbers-and-punctuation"
              autoComplete="off"
              autoCorrect={false}
              onChangeText={(text) => setTyped({ ...typed, [end]: text })}
              onSubmitEditing={submit}
            />
          </View>
        ))}
      </View>
      <Button kind="secondary" label={words.apply} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  end: { flexGrow: 1, flexBasis: 150 },
});
