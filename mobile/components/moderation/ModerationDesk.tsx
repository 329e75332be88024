import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Prompt } from '@/components/ui/Prompt';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { moderatorWords } from '@/constants/i18n/moderators';
import { COLUMN, GUTTER } from '@/constants/metrics';
import { useSession } from '@/context/SessionContext';
import { useDecisions, useQueuePart } from '@/hooks/use-moderation-lists';
import { useQueueSize } from '@/hooks/use-queue-size';
import { useWords } from '@/hooks/use-words';
import type { DecisionRecord, QueuePart } from '@/services/moderators';
import { DecisionCard } from './DecisionCard';
import { DecisionQuestion, type Motion } from './DecisionQuestion';
import { FlaggedCard } from './FlaggedCard';

const LISTS = ['waiting', 'hidden', 'suspensions', 'log'] as const;

interface ListProps<Name> {
  name: Name;
  onMove: (motion: Motion) => void;
}

function Posts({ name, onMove }: ListProps<QueuePart>) {
  const { empty } = useWords(moderatorWords);
  return (
    <RowList
      rows={useQueuePart(name)}
      keyOf={({ id }) => id}
      renderRow={(post) => <FlaggedCard post={post} onMove={onMove} />}
      empty={{ icon: 'task-alt', ...empty[name] }}
    />
  );
}

function Decisions({ name, onMove }: ListProps<DecisionRecord>) {
  const { empty } = useWords(moderatorWords);
  return (
    <RowList
      rows={useDecisions(name)}
      keyOf={({ id }) => id}
      renderRow={(subject) => (
        <DecisionCard
          decision={subject}
          onLift={name === 'suspensions' ? () => onMove({ action: 'lift', subject }) : undefined}
        />
      )}
      empty={{ icon: 'gavel', ...empty[name] }}
    />
  );
}

export function ModerationDesk() {
  const words = useWords(moderatorWords);
  const { member } = useSession();
  const size = useQueueSize();
  const [list, setList] = useState<(typeof LISTS)[number]>('waiting');
  const [motion, setMotion] = useState<Motion>();

  if (member?.role !== 'moderator') {
    return (
      <Screen title={words.title}>
        <Prompt icon="lock-outline" title={words.staffOnly} />
      </Screen>
    );
  }
  return (
    <Screen title={words.title} summary={size === undefined ? undefined : words.toReview(size)}>
      {/* With large text the four names are wider than a small phone. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.filling}
      >
        <View style={[styles.filling, styles.lists]}>
          <Segments
            label={words.list}
            options={LISTS.map((value) => ({ value, label: words.lists[value] }))}
            value={list}
            onChange={setList}
          />
        </View>
      </ScrollView>
      {list === 'waiting' || list === 'hidden' ? (
        <Posts key={list} name={list} onMove={setMotion} />
      ) : (
        <Decisions key={list} name={list} onMove={setMotion} />
      )}
      {motion && <DecisionQuestion {...motion} onClose={() => setMotion(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rail: { ...COLUMN, flexGrow: 0, flexShrink: 0 },
  filling: { flexGrow: 1 },
  lists: { paddingHorizontal: GUTTER, paddingVertical: 6 },
});
