import type { Place } from '@machiakari/core/api/places';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import type { IconAction } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { placeWords } from '@/constants/i18n/places';
import { TOUCH_TARGET } from '@/constants/metrics';
import { usePlaceCandidates } from '@/hooks/use-place-candidates';
import { useFailureText, useLanguage, useWords } from '@/hooks/use-words';
import { placeNames } from '@/utils/place-names';

const ICONS: Record<Place['kind'], IconName> = {
  prefecture: 'map',
  municipality: 'location-city',
  town: 'place',
  station: 'train',
  school: 'school',
  postcode: 'local-post-office',
};

interface Props {
  label: string;
  onPick: (place: Place) => void;
  /** The name of the place that is chosen. Left out, the field shows the last one picked in it. */
  value?: string;
  /** The field was emptied. */
  onClear?: () => void;
  /** A button in the empty field. */
  shortcut?: IconAction;
  error?: string | null;
}

/** Finds a place by name as it is typed. Enter takes the best one, unless its name is ambiguous. */
export function PlaceField({ label, onPick, value, onClear, shortcut, error }: Props) {
  const words = useWords(placeWords);
  const language = useLanguage();
  const failureText = useFailureText();
  const [typed, setTyped] = useState<string>();
  const [picked, setPicked] = useState('');
  const { candidates, error: failure, clearBest } = usePlaceCandidates(typed ?? '');
  const text = typed ?? value ?? picked;

  function pick(place: Place | undefined) {
    if (!place) return;
    Keyboard.dismiss();
    setTyped(undefined);
    setPicked(placeNames(place, language).own);
    onPick(place);
  }

  function type(next: string) {
    if (next || !onClear) return setTyped(next);
    setTyped(undefined);
    setPicked('');
    onClear();
  }

  const button: IconAction | undefined = text
    ? { icon: 'close', label: words.clear, onPress: () => type('') }
    : shortcut;
  return (
    <View style={styles.stack}>
      <Field
        label={label}
        icon="search"
        value={text}
        placeholder={words.placeholder}
        error={failure ? failureText(failure) : error}
        hint={candidates?.length === 0 ? words.noneFound : undefined}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="search"
        onChangeText={type}
        onSubmitEditing={() => void clearBest().then(pick)}
        trailing={
          button && (
            <Touchable
              aria-label={button.label}
              disabled={button.disabled}
              onPress={button.onPress}
              style={styles.button}
            >
              <Icon name={button.icon} size={20} tone={text ? 'secondaryText' : 'brandText'} />
            </Touchable>
          )
        }
      />
      {!!candidates?.length && (
        <MenuGroup>
          {candidates.map((place) => {
            const { own, within } = placeNames(place, language);
            return (
              <MenuRow
                key={`${place.name} ${place.lat} ${place.lng}`}
                icon={ICONS[place.kind]}
                label={own}
                detail={within}
                onPress={() => pick(place)}
              />
            );
          })}
        </MenuGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
