import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { composerWords } from '@/constants/i18n/composer';
import { useParts } from '@/context/PartsContext';
import type { PhotoPicking } from '@/hooks/use-photo-picking';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import type { AnyPhoto } from '@/types/posts';
import { ChoiceTile } from './ChoiceTile';
import { FramedPhoto } from './FramedPhoto';

const ORIGINS = [
  { origin: 'camera', icon: 'photo-camera' },
  { origin: 'library', icon: 'photo-library' },
] as const;

function PhotoOrigins({ picking: { pick, busy, trouble } }: { picking: PhotoPicking }) {
  const theme = useTheme();
  const words = useWords(composerWords);
  const common = useWords(commonWords);
  const { openSystemSettings, reportError } = useParts();
  if (busy) {
    return (
      <Card style={styles.waiting}>
        <ActivityIndicator aria-hidden color={theme.brandText} />
        <Text kind="secondary">{words.preparing}</Text>
      </Card>
    );
  }

  const toSettings = openSystemSettings && {
    label: common.openSettings,
    onPress: () => void openSystemSettings().catch(reportError),
  };
  return (
    <>
      <View style={styles.origins}>
        {ORIGINS.map(({ origin, icon }) => (
          <ChoiceTile key={origin} label={words[origin]} onPress={() => pick(origin)}>
            <Icon name={icon} size={28} tone="brandText" />
          </ChoiceTile>
        ))}
      </View>
      {trouble && (
        <Notice
          warning
          text={words.photoTrouble[trouble]}
          action={trouble === 'denied' ? toSettings : undefined}
        />
      )}
    </>
  );
}

interface Props {
  photo: AnyPhoto | null;
  optional: boolean;
  picking: PhotoPicking;
  onRemove: () => void;
}

export function PhotoStep({ photo, optional, picking, onRemove }: Props) {
  const words = useWords(composerWords);
  return (
    <Section title={optional ? words.optionalPhoto : words.parts.photo}>
      {photo ? (
        <View>
          <FramedPhoto photo={photo} />
          <View style={styles.remove}>
            <RoundButton floating icon="delete-outline" label={words.removePhoto} onPress={onRemove} />
          </View>
        </View>
      ) : (
        <PhotoOrigins picking={picking} />
      )}
      <Text kind="secondary">{words.photoHint}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  origins: { flexDirection: 'row', gap: 10 },
  waiting: { minHeight: 88, alignItems: 'center', justifyContent: 'center' },
  remove: { position: 'absolute', top: 10, right: 10 },
});
