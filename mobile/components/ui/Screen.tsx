import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { COLUMN, GUTTER } from '@/constants/metrics';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { themed, useStyles } from '@/hooks/use-theme';
import { AboveKeyboard } from './AboveKeyboard';
import { HeaderBand, type HeaderProps } from './HeaderBand';

/** A page under its header, clear of the keyboard. Its child is usually a `RowList` or a `ScrollBody`. */
export function Screen({ children, ...header }: PropsWithChildren<HeaderProps>) {
  const styles = useStyles(sheets);
  return (
    <AboveKeyboard style={styles.screen}>
      <HeaderBand {...header} />
      {children}
    </AboveKeyboard>
  );
}

/** Scrolling content. The `footer`, such as a form's main button, stays in view below it. */
export function ScrollBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const styles = useStyles(sheets);
  const clearance = useBottomClearance();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: clearance + GUTTER }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: clearance + 10 }]}>{footer}</View>}
    </>
  );
}

const sheets = themed((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  content: { ...COLUMN, flexGrow: 1, gap: 14, padding: GUTTER, paddingTop: 10 },
  footer: {
    ...COLUMN,
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: theme.hairline,
  },
}));
