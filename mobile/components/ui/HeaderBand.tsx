import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '@/constants/i18n/common';
import { COLUMN, GUTTER } from '@/constants/metrics';
import { usePageTitle } from '@/hooks/use-page-title';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { goBack } from '@/utils/go-back';
import { Icon, type IconName } from './Icon';
import { RoundButton, type IconAction } from './RoundButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  summary?: string;
  /** A tab's icon. A screen without one gets a Back button in its place. */
  icon?: IconName;
  actions?: IconAction[];
}

export function HeaderBand({ title, summary, icon, actions = [] }: HeaderProps) {
  const styles = useStyles(sheets);
  const words = useWords(commonWords);
  const { top } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View style={[styles.frame, { paddingTop: top + 10 }]}>
      <View style={styles.band}>
        {icon ? (
          <View style={styles.emblem}>
            <Icon name={icon} size={26} tone="onBrand" />
          </View>
        ) : (
          <RoundButton icon="arrow-back" label={words.back} onPress={goBack} />
        )}
        <View style={styles.words}>
          <Text kind={icon ? 'title' : 'sheetTitle'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!summary && (
            <Text kind="secondary" numberOfLines={2}>
              {summary}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <RoundButton key={action.icon} {...action} />
        ))}
      </View>
    </View>
  );
}

const sheets = themed((theme) => ({
  frame: { ...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 4 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 12,
    borderRadius: 26,
    backgroundColor: theme.tint,
  },
  emblem: {
    width: 50,
    height: 50,
    borderRadius: 25,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.brand,
  },
  words: { flex: 1, marginLeft: 6 },
}));
