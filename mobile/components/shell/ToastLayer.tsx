import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { GUTTER, TAB_BAR } from '@/constants/metrics';
import { useShownToast, useShowToast } from '@/context/ToastContext';
import { themed, useStyles } from '@/hooks/use-theme';

export function ToastLayer() {
  const styles = useStyles(sheets);
  const toast = useShownToast();
  const showToast = useShowToast();
  const { bottom } = useSafeAreaInsets();

  function act() {
    showToast(null);
    toast?.action?.onPress();
  }

  const layer = (
    <View
      role="status"
      collapsable={false}
      style={[styles.layer, { bottom: bottom + TAB_BAR.height + 2 * TAB_BAR.lift }]}
    >
      {toast && (
        <View style={[styles.toast, !toast.action && styles.untouchable]}>
          <Text style={styles.text}>{toast.text}</Text>
          {toast.action && <Button kind="link" label={toast.action.label} onPress={act} />}
        </View>
      )}
    </View>
  );
  if (Platform.OS !== 'ios' || !toast) return layer;

  // On iOS a sheet lies above the app's root. An overlay is above whatever was there when it was mounted.
  return (
    <FullWindowOverlay key={toast.text} unstable_accessibilityContainerViewIsModal={false}>
      {layer}
    </FullWindowOverlay>
  );
}

const sheets = themed((theme) => ({
  layer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 16,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: theme.brand,
    backgroundColor: theme.card,
    boxShadow: theme.floatingShadow,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: 11 },
}));
