import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { settingsWords } from '@/constants/i18n/settings';
import { useDisplay } from '@/context/DisplayContext';
import { useChooseLanguage } from '@/hooks/use-language-choice';
import { useWords } from '@/hooks/use-words';

interface ChoiceProps<Value extends string> {
  label: string;
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>({ names, ...choice }: ChoiceProps<Value>) {
  const options = (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
  return (
    <>
      <Text kind="secondary" tone="text" bold>
        {choice.label}
      </Text>
      <Segments {...choice} options={options} />
    </>
  );
}

export function DisplaySettings() {
  const words = useWords(settingsWords);
  const { choices, choose } = useDisplay();
  const chooseLanguage = useChooseLanguage();
  const { system } = words;
  return (
    <Section title={words.display}>
      <Card>
        {/* Each language is named in itself, for someone who cannot read the current one. */}
        <Choice
          label={words.language}
          names={{ system, ja: '日本語', en: 'English' }}
          value={choices.language}
          onChange={chooseLanguage}
        />
        <Choice
          label={words.theme}
          names={{ system, ...words.themes }}
          value={choices.theme}
          onChange={(theme) => choose({ theme })}
        />
        <Choice
          label={words.textSize}
          names={words.textSizes}
          value={choices.textSize}
          onChange={(textSize) => choose({ textSize })}
        />
      </Card>
    </Section>
  );
}
