import { ActivityIndicator, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { Action } from '@/components/ui/Button';
import { Frosted } from '@/components/ui/Frosted';
import { FailureNotice, Notice, SavedDataNotice } from '@/components/ui/Notice';
import { commonWords } from '@/constants/i18n/common';
import { mapWords } from '@/constants/i18n/map';
import { useConnection } from '@/context/ConnectionContext';
import { useParts } from '@/context/PartsContext';
import { useIncidentRefresh } from '@/hooks/use-incidents';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';

/** A spinner on every pan would be a flicker of its own. */
const NOTICEABLE_MS = 400;

interface Props {
  loading: boolean;
  error: unknown;
  /** Given when the area is empty: what to do about that. */
  whenEmpty?: Action;
  remark?: string;
}

/** The one thing that a map has to say about its data, if any. */
export function MapStatus({ loading, error, whenEmpty, remark }: Props) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const words = useWords(mapWords);
  const common = useWords(commonWords);
  const { offline } = useConnection();
  const savesData = useParts().member !== undefined;
  const refresh = useIncidentRefresh();
  const [slow] = useDebounce(loading, NOTICEABLE_MS);

  function mostUrgent() {
    if (offline && savesData) return <SavedDataNotice />;
    if (error) return <FailureNotice error={error} onRetry={() => void refresh()} />;
    if (remark) return <Notice text={remark} />;
    return whenEmpty && <Notice text={words.silenceIsNotSafety} action={whenEmpty} />;
  }
  const notice = mostUrgent();
  if (notice) return <View style={styles.notice}>{notice}</View>;
  return (
    loading &&
    slow && (
      <Frosted style={styles.spinner}>
        <ActivityIndicator aria-label={common.loading} color={theme.brandText} />
      </Frosted>
    )
  );
}

const sheets = themed((theme) => ({
  notice: { borderRadius: 14, boxShadow: theme.floatingShadow },
  spinner: { alignSelf: 'center', padding: 8 },
}));
