import { LIMITS } from '@machiakari/core/limits';
import { visibleLength } from '@machiakari/core/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Question } from '@/components/ui/Dialog';
import { DiscardQuestion } from '@/components/ui/DiscardQuestion';
import { Field } from '@/components/ui/Field';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { commonWords } from '@/constants/i18n/common';
import { editorWords } from '@/constants/i18n/watch-editor';
import { watchWords } from '@/constants/i18n/watches';
import { useWatchForm } from '@/hooks/use-watch-form';
import { useWords } from '@/hooks/use-words';
import type { WatchDraft } from '@/utils/watch-draft';
import { AlertFields } from './AlertFields';
import { AreaFields } from './AreaFields';
import { CategoryFields } from './CategoryFields';
import { CoverageGap } from './CoverageNotice';
import { StartingPoints } from './StartingPoints';

export function WatchEditor({ initial, id }: { initial: WatchDraft; id?: string }) {
  const words = useWords(editorWords);
  const titles = useWords(watchWords);
  const common = useWords(commonWords);
  const { editing, problems, guard, save, saving, remove, deleting } = useWatchForm(initial, id);
  const [askingToDelete, setAskingToDelete] = useState(false);
  const { name } = editing.draft;
  // Said by the button too, since the field that it concerns may be scrolled out of sight.
  const problem = problems.name ?? problems.centre;

  const footer = (
    <>
      {problem ? <Notice text={problem} /> : <FailureNotice error={saving.error} />}
      <CoverageGap draft={editing.draft} />
      <View style={styles.buttons}>
        {remove && (
          <Button kind="destructive" label={common.delete} onPress={() => setAskingToDelete(true)} />
        )}
        <Button label={common.save} busy={saving.isPending} onPress={save} style={styles.save} />
      </View>
    </>
  );
  return (
    <Screen title={id ? titles.edit : titles.add}>
      <ScrollBody footer={footer}>
        {problems.limit && <Notice warning text={problems.limit} />}
        {!id && initial.categories.length === 0 && <StartingPoints {...editing} />}
        <Field
          label={words.name}
          placeholder={words.nameExample}
          value={name}
          error={problems.name}
          counter={{ length: visibleLength(name.trim()), most: LIMITS.watchNameLength }}
          enterKeyHint="done"
          onChangeText={(typed) => editing.change({ name: typed })}
        />
        <AreaFields {...editing} problem={problems.centre} />
        <CategoryFields {...editing} />
        <AlertFields {...editing} />
      </ScrollBody>
      <DiscardQuestion guard={guard} />
      {remove && askingToDelete && !deleting.isSuccess && (
        <Question
          destructive
          title={words.deletion.title}
          body={words.deletion.body(initial.name)}
          confirm={{ label: common.delete, onPress: remove }}
          busy={deleting.isPending}
          error={deleting.error}
          onClose={() => setAskingToDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 10 }, save: { flex: 1 } });
