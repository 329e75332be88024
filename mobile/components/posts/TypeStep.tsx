import { POST_TYPES, type PostType } from '@machiakari/core/api/posts';
import { StyleSheet, View } from 'react-native';
import { PostGlyph } from '@/components/art/PostGlyph';
import { Section } from '@/components/ui/Section';
import { composerWords } from '@/constants/i18n/composer';
import { postWords } from '@/constants/i18n/posts';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { ChoiceTile } from './ChoiceTile';

export function TypeStep({
  chosen,
  onChange,
}: {
  chosen: PostType | null;
  onChange: (type: PostType) => void;
}) {
  const theme = useTheme();
  const { parts } = useWords(composerWords);
  const { types } = useWords(postWords);
  return (
    <Section title={parts.type}>
      <View role="radiogroup" aria-label={parts.type} style={styles.grid}>
        {POST_TYPES.map((type) => (
          <ChoiceTile key={type} label={types[type]} chosen={type === chosen} onPress={() => onChange(type)}>
            <PostGlyph type={type} size={28} color={type === chosen ? theme.onBrand : theme.brandText} />
          </ChoiceTile>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
