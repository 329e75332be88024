import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { postWords } from '@/constants/i18n/posts';
import { usePhotoProps } from '@/hooks/use-photo-props';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import type { AnyPhoto } from '@/types/posts';
import { Lightbox } from './Lightbox';

/** A photo, never cropped: whoever vouches for it or judges it must see its edges too. A tap enlarges it. */
export function FramedPhoto({ photo }: { photo: AnyPhoto }) {
  const styles = useStyles(sheets);
  const words = useWords(postWords);
  const image = usePhotoProps(photo);
  const [state, setState] = useState<'shown' | 'enlarged' | 'failed'>('shown');

  if (state === 'failed') {
    return (
      <Touchable onPress={() => setState('shown')} style={styles.frame}>
        <Icon name="refresh" size={30} tone="secondaryText" />
        <Text kind="secondary" centred>
          {words.photoFailed}
        </Text>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable aria-label={words.enlarge} onPress={() => setState('enlarged')} style={styles.frame}>
        <Icon name="image" size={30} tone="secondaryText" />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            {...image}
            contentFit="contain"
            onError={() => setState('failed')}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </Touchable>
      {state === 'enlarged' && <Lightbox photo={photo} onClose={() => setState('shown')} />}
    </>
  );
}

const sheets = themed((theme) => ({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 16,
    borderRadius: 14,
    overflow: 'hidden',
    backgroundColor: theme.inset,
  },
}));
