import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

const CLAUSE = /[^、。]+[、。]*/g;

type Props = Pick<ComponentProps<typeof Text>, 'kind' | 'tone'> & { children: string };

/** Japanese has no spaces, so a line would end in the middle of a word. Here it ends after a clause. */
export function CentredText({ children, ...look }: Props) {
  return (
    <View accessible style={styles.clauses}>
      {children.match(CLAUSE)?.map((clause, position) => (
        <Text key={position} {...look} centred style={styles.clause}>
          {clause}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clauses: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  clause: { maxWidth: '100%' },
});
