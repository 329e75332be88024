import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '@/components/ui/Button';

/** A card's lesser actions, at its foot. */
export function RowLinks({ actions }: { actions: (Action | false)[] }) {
  return (
    <View style={styles.links}>
      {actions.map((action) => action && <Button key={action.label} kind="link" {...action} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 4 },
});
