import type { Watch } from '@machiakari/core/api/watches';
import { router } from 'expo-router';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { StripedRow } from '@/components/ui/StripedRow';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { commonWords } from '@/constants/i18n/common';
import { watchWords } from '@/constants/i18n/watches';
import { MODE_ICONS } from '@/constants/watches';
import { useDisplay } from '@/context/DisplayContext';
import { useCategorySummary } from '@/hooks/use-categories';
import { useWords } from '@/hooks/use-words';
import { areaInWords } from '@/utils/watch-area';

export function WatchCard({ watch }: { watch: Watch }) {
  const { theme, language } = useDisplay();
  const words = useWords(watchWords);
  const { newCount } = useWords(commonWords);
  const categories = useCategorySummary(watch.categories);
  const { notifyMode, emailMode, unseenCount } = watch;
  const on = notifyMode !== 'off';
  const tone = on ? 'brandText' : 'secondaryText';

  return (
    <StripedRow
      colour={on ? theme.brand : theme.hairline}
      leading={
        <Tile colour={theme[tone]}>
          <Icon name={MODE_ICONS[notifyMode]} tone={tone} />
        </Tile>
      }
      title={watch.name}
      detail={areaInWords(watch, language)}
      pills={
        <>
          <Pill label={words.modes[notifyMode]} tone={tone} />
          {on && emailMode !== 'off' && <Pill label={words.mailing[emailMode]} tone={tone} />}
          <Pill label={categories} />
        </>
      }
      aside={
        unseenCount > 0 ? (
          <View collapsable={false} role="img" aria-label={newCount(unseenCount)}>
            <CountBadge count={unseenCount} />
          </View>
        ) : (
          <Text kind="caption">{newCount(0)}</Text>
        )
      }
      onPress={() => router.push(`/watch/${watch.id}`)}
    />
  );
}
