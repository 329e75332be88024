/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { queryString } from '@machiakari/core/query-string';
import { areaTitle, narrowingsOf } from '../conditions';
import { nameOfArea } from '../scope';
import { grouped } from '../words';
import { answersOf } from './answers';
import { Notes } from './chart-card';
import type { ViewProps } from './view';

export function Overview({ view }: ViewProps) {
  const { words, figures, filter, language } = view;
  const search = queryString({ ...filter, name: filter.area && areaTitle(view, language) });
  return (
    <section aria-label={words.atAGlance}>
      <p class="total">
        <strong>{grouped(figures.total)}</strong> {words.published(figures.total)}
      </p>
      <p class="secondary beside">
        {figures.fraudCalls.total > 0 && <span>{words.fraudApart(figures.fraudCalls.total)}</span>}
        {!filter.bbox && (
          <a class="onward" href={`/app/search?${search}`}>
            {words.listReports}
          </a>
        )}
      </p>
      {figures.byCategory.length > 0 && (
        <div class="answers">
          {answersOf(view).map(({ question, headline, sentences, next }) => (
            <section key={question} class="card" aria-label={question}>
              <h2>{question}</h2>
              <p class="headline">{headline}</p>
              <Notes view={view} notes={sentences} />
              {next && (
                <a class="onward" href={next.href}>
                  {next.label}
                </a>
              )}
            </section>
          ))}
        </div>
      )}
    </section>
  );
}

/** Says that nothing matches, and offers each way of looking more widely. */
export function NothingFound({ view }: ViewProps) {
  const { words, filter, scope, language } = view;
  const wider = scope.shape === 'whole' ? scope.area?.parent : scope.area;
  return (
    <section class="card nothing">
      <h2>{words.empty}</h2>
      <Notes view={view} notes={[view.figures.sources.length === 0 && words.noSources, words.emptyNote]} />
      <div class="chips">
        {(filter.days ?? filter.from ?? filter.to) && <a href={view.linkToDates({})}>{words.widen.dates}</a>}
        {narrowingsOf(view, language).length > 0 && (
          <a href={view.linkWith({ categories: [], attributes: [], q: '' })}>{words.widen.conditions}</a>
        )}
        {(scope.area || scope.shape !== 'whole') && (
          <a href={view.linkToArea(wider?.code)}>
            {words.widen.area(wider ? nameOfArea(wider)[language] : words.country)}
          </a>
        )}
      </div>
    </section>
  );
}
