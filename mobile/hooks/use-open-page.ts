import { queryString } from '@machiakari/core/query-string';
import { useDisplay } from '@/context/DisplayContext';
import { useParts } from '@/context/PartsContext';

/** Opens one of the server's pages, such as `/terms`, in the in-app browser, in the app's language and theme. */
export function useOpenPage(): (path: string, params?: object) => void {
  const { apiUrl, openPage, reportError } = useParts();
  const { language, theme } = useDisplay();
  return (path, params) => {
    openPage(`${apiUrl}${path}?${queryString({ ...params, lang: language, theme: theme.name })}`).catch(
      reportError,
    );
  };
}
