import { CATEGORY_FAMILIES } from '@machiakari/core/categories';
import { StyleSheet, View } from 'react-native';
import { CategoryGlyph } from '@/components/art/CategoryGlyph';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { categoryWords } from '@/constants/i18n/categories';
import { TOUCH_TARGET } from '@/constants/metrics';
import { useCategoryChoices, type CategoryChoice } from '@/hooks/use-categories';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { includesAll, toggleAll } from '@/utils/toggle-all';
import { ChipGroup } from './ChipGroup';

export interface CategoryChoosing {
  label: string;
  value: string[];
  onChange: (categories: string[]) => void;
}

function Family({ label, value, onChange, choices }: CategoryChoosing & { choices: CategoryChoice[] }) {
  const theme = useTheme();
  const { wholeFamily } = useWords(categoryWords);
  const codes = choices.map(({ code }) => code);
  const whole = includesAll(value, codes);
  if (codes.length === 0) return null;

  const head = (
    <Touchable
      haptic
      role="checkbox"
      aria-checked={whole}
      onPress={() => onChange(toggleAll(value, codes))}
      style={styles.row}
    >
      <Text bold style={styles.wide}>
        {label}
      </Text>
      <Text kind="secondary">{wholeFamily}</Text>
      <Icon
        name={whole ? 'check-box' : 'check-box-outline-blank'}
        tone={whole ? 'brandText' : 'secondaryText'}
      />
    </Touchable>
  );
  return (
    <ChipGroup label={label} head={head}>
      {choices.map(({ code, label: name }) => {
        const selected = value.includes(code);
        return (
          <Chip
            key={code}
            label={name}
            selected={selected}
            leading={
              selected ? undefined : <CategoryGlyph category={code} size={18} color={theme.hueOf(code)} />
            }
            onPress={() => onChange(toggleAll(value, [code]))}
          />
        );
      })}
    </ChipGroup>
  );
}

/** Every category, by family. A choice takes effect at once. */
export function CategoryDialog({ onClose, ...choosing }: CategoryChoosing & { onClose: () => void }) {
  const words = useWords(categoryWords);
  const choices = useCategoryChoices();
  const footer = (
    <View style={styles.row}>
      {choosing.value.length > 0 && (
        <Button kind="secondary" label={words.clear} onPress={() => choosing.onChange([])} />
      )}
      <Button label={words.done} onPress={onClose} style={styles.wide} />
    </View>
  );
  return (
    <Dialog title={choosing.label} onClose={onClose} footer={footer}>
      <View style={styles.families}>
        {CATEGORY_FAMILIES.map((family) => (
          <Family
            key={family}
            {...choosing}
            label={words.families[family]}
            choices={choices.filter((choice) => choice.family === family)}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  families: { gap: 6, marginTop: -10 },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  wide: { flex: 1 },
});
