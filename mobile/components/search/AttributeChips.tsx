import { ATTRIBUTE_GROUPS, attributeGroupOf, attributeLabel } from '@machiakari/core/attributes/groups';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { searchWords } from '@/constants/i18n/search';
import { useLanguage, useWords } from '@/hooks/use-words';
import { toggleAll } from '@/utils/toggle-all';
import { ChipGroup } from './ChipGroup';

const OFFERED = ['victim', 'time'] as const;

/** Folded away until it is asked for, or one of its conditions is in force. */
export function AttributeChips({
  value,
  onChange,
}: {
  value: string[];
  onChange: (chosen: string[]) => void;
}) {
  const words = useWords(searchWords);
  const language = useLanguage();
  const [open, setOpen] = useState(value.length > 0);
  if (!open)
    return (
      <Button
        kind="link"
        icon="add"
        label={words.moreConditions}
        onPress={() => setOpen(true)}
        style={styles.more}
      />
    );

  const chipFor = (attribute: string) => (
    <Chip
      key={attribute}
      label={attributeLabel(attribute, language)}
      selected={value.includes(attribute)}
      onPress={() => onChange(toggleAll(value, [attribute]))}
    />
  );
  // A link may bring any attribute, and no condition may be in force unseen.
  const others = value.filter((attribute) => !OFFERED.some((group) => group === attributeGroupOf(attribute)));
  return (
    <>
      {OFFERED.map((group) => (
        <ChipGroup key={group} label={words.attributeGroups[group]}>
          {Object.keys(ATTRIBUTE_GROUPS[group]).map(chipFor)}
        </ChipGroup>
      ))}
      {others.length > 0 && <ChipGroup label={words.attributeGroups.other}>{others.map(chipFor)}</ChipGroup>}
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginLeft: -8, marginVertical: -6 } });
