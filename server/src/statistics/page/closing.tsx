/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { queryString } from '@machiakari/core/query-string';
import { nameOfArea } from '../scope';
import { ANYWHERE, STATISTICS_PATH, type ViewProps } from './view';

/** A circle's centre is often somebody's home, so the link names only the area that holds it. */
export function shareLinkOf({ filter, scope }: ViewProps['view'], publicUrl: string): string {
  const query = queryString({ ...filter, ...ANYWHERE, area: scope.area?.code });
  return publicUrl + STATISTICS_PATH + (query && `?${query}`);
}

/** Where the numbers come from, and the ways to take them along. */
export function Closing({ view, shareLink }: ViewProps & { shareLink: string }) {
  const { words, figures, filter, scope, language } = view;
  return (
    <>
      <h2>{words.about}</h2>
      <div class="pair">
        <section class="card" aria-label={words.sections.sources}>
          <h3>{words.sections.sources}</h3>
          {figures.sources.length === 0 && <p>{words.noSources}</p>}
          <ul class="sources">
            {figures.sources.map(({ name, kind, whole, count }) => (
              <li key={name.ja}>
                <span>{name[language]}</span> <b>{words.reports(count)}</b>{' '}
                <small>{whole ? words.kinds[kind] : `${words.kinds[kind]} · ${words.partly}`}</small>
              </li>
            ))}
          </ul>
          <p class="secondary">{words.caveat}</p>
          <p class="secondary">{words.noRanking}</p>
        </section>
        <section class="card" aria-label={words.keep}>
          <h3>{words.keep}</h3>
          <a class="share" href={shareLink}>
            <small>{words.shareLink}</small> {shareLink}
          </a>
          {scope.shape !== 'whole' && (
            <p class="secondary">
              {words.shareNote(scope.area ? nameOfArea(scope.area)[language] : words.country)}
            </p>
          )}
          <a class="button" href={view.link(`${STATISTICS_PATH}.csv`, { ...filter, lang: language })}>
            {words.csv}
          </a>
          <a class="onward" href={view.link(`${STATISTICS_PATH}.json`, filter)}>
            {words.json}
          </a>
        </section>
      </div>
    </>
  );
}
