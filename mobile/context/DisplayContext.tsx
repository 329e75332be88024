import { languageOfTag, type Language } from '@machiakari/core/language';
import { useLocales } from 'expo-localization';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { TEXT_SIZES } from '@/constants/metrics';
import { THEMES, type Theme } from '@/constants/theme';
import { storedDisplayChoices, UNCHOSEN, type DisplayChoices } from '@/storage/display-choices';
import { useParts } from './PartsContext';
import { requiredContext } from './required-context';

interface Display {
  language: Language;
  theme: Theme;
  textScale: number;
  choices: DisplayChoices;
  choose: (change: Partial<DisplayChoices>) => void;
}

const [DisplayContext, useDisplay] = requiredContext<Display>('DisplayContext');
export { useDisplay };

/** Language, theme and text size: the person's choice, else the system's. */
export function DisplayProvider({ children }: PropsWithChildren) {
  const { keyValues, setNativeTheme } = useParts();
  const [choices, setChoices] = useState(() => storedDisplayChoices.read(keyValues) ?? UNCHOSEN);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguage = languageOfTag(useLocales()[0]?.languageTag);

  useEffect(() => setNativeTheme?.(choices.theme), [setNativeTheme, choices.theme]);

  const display: Display = {
    language: choices.language === 'system' ? systemLanguage : choices.language,
    theme: THEMES[choices.theme === 'system' ? systemTheme : choices.theme],
    textScale: TEXT_SIZES[choices.textSize],
    choices,
    choose(change) {
      const next = { ...choices, ...change };
      setChoices(next);
      storedDisplayChoices.write(keyValues, next);
    },
  };
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
