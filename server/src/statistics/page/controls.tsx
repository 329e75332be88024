/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Place } from '@machiakari/core/api/places';
import { distanceInWords } from '@machiakari/core/incident-in-words';
import { queryString } from '@machiakari/core/query-string';
import { jstParts } from '@machiakari/core/time';
import type { ComponentChildren } from 'preact';
import { calendarYear, datesText, narrowingsOf } from '../conditions';
import { trailTo } from '../scope';
import { ANY_DATE, filterAt, STATISTICS_PATH, type ViewProps } from './view';

const RADII_KM = [0.5, 1, 2, 5];
const RECENT_DAYS = [30, 90, 365, undefined];
/** The first year of the police's open data. */
const FIRST_YEAR = 2018;

interface FormProps extends ViewProps {
  /** The conditions that the form's own fields set. All the others are carried along. */
  replacing?: IncidentFilter;
  name: string;
  children: ComponentChildren;
}

function FilterForm({ view, replacing, name, children }: FormProps) {
  const carried = new URLSearchParams(queryString({ ...view.chosen, ...view.filter, ...replacing }));
  return (
    <form action={STATISTICS_PATH} class={name}>
      {[...carried].map(([parameter, value]) => (
        <input key={parameter} type="hidden" name={parameter} value={value} />
      ))}
      {children}
    </form>
  );
}

/** The usual periods and radii to choose from, then a chip that removes each other condition. */
function Conditions({ view }: ViewProps) {
  const { words, filter, language } = view;
  const usualPeriod = !filter.from && !filter.to && RECENT_DAYS.includes(filter.days);
  const removable = [
    ...(usualPeriod ? [] : [{ text: datesText(filter, language), href: view.linkToDates({}) }]),
    ...narrowingsOf(view, language).map(({ parameter, text }) => ({
      text,
      href: view.linkWith({ [parameter]: undefined }),
    })),
  ];
  return (
    <>
      <nav class="segments" aria-label={words.headings.period}>
        {RECENT_DAYS.map((days) => (
          <a key={days} href={view.linkToDates({ days })} aria-current={usualPeriod && days === filter.days}>
            {words.recent(days)}
          </a>
        ))}
      </nav>
      {filter.radiusKm && (
        <nav class="segments" aria-label={words.radius}>
          {[...new Set([...RADII_KM, filter.radiusKm])]
            .sort((a, b) => a - b)
            .map((radiusKm) => (
              <a
                key={radiusKm}
                href={view.linkWith({ radiusKm })}
                aria-current={radiusKm === filter.radiusKm}
              >
                {distanceInWords(radiusKm)}
              </a>
            ))}
        </nav>
      )}
      <div class="chips narrowings">
        {removable.map(({ text, href }) => (
          <a key={href} href={href} aria-label={words.remove(text)}>
            {text}
          </a>
        ))}
      </div>
    </>
  );
}

function Trail({ view }: ViewProps) {
  const { words, scope, language } = view;
  return (
    <nav class="trail" aria-label={words.trail}>
      {[undefined, ...trailTo(scope.area)].map((area) => (
        <a
          key={area?.code}
          href={view.linkToArea(area?.code)}
          aria-current={scope.shape === 'whole' && area === scope.area ? 'page' : undefined}
        >
          {area?.[language === 'ja' ? 'name' : 'label'] ?? words.nation}
        </a>
      ))}
    </nav>
  );
}

export interface PlaceSearch {
  typed: string;
  places: Place[];
}

function Candidates({ view, search: { typed, places } }: ViewProps & { search: PlaceSearch }) {
  const { words, language } = view;
  if (places.length === 0) return <p class="notice warning">{words.noCandidates(typed)}</p>;
  return (
    <nav class="card candidates" aria-label={words.candidates(typed)}>
      {places.map((place, index) => (
        <a key={index} href={view.linkWith(filterAt(place))}>
          {language === 'ja' ? place.name : place.nameEn}
          {language === 'ja' && !place.name.includes(place.prefecture) && (
            <small>{place.prefecture + (place.municipality ?? '')}</small>
          )}
        </a>
      ))}
    </nav>
  );
}

function MoreFilters({ view }: ViewProps) {
  const { words, filter, language } = view;
  const thisYear = jstParts(view.now).year;
  const years = Array.from({ length: thisYear - FIRST_YEAR + 1 }, (_, back) => thisYear - back);
  const offered = view.categories.filter(({ active, code }) => active || filter.categories?.includes(code));
  return (
    <details class="more">
      <summary>{words.moreFilters}</summary>
      <div class="card">
        <FilterForm view={view} name="dates" replacing={ANY_DATE}>
          <div class="chips">
            {years.map((year) => (
              <a key={year} href={view.linkToDates(calendarYear(year))}>
                {words.year(year)}
              </a>
            ))}
          </div>
          {(['from', 'to'] as const).map((end) => (
            <label key={end}>
              {words[end]}
              <input type="date" name={end} value={filter[end]} max="9999-12-31" />
            </label>
          ))}
          <button>{words.applyDates}</button>
        </FilterForm>
        <FilterForm view={view} name="kinds" replacing={{ categories: [] }}>
          <fieldset>
            <legend>{words.categories}</legend>
            {offered.map(({ code, labelJa, labelEn }) => (
              <label key={code}>
                <input
                  type="checkbox"
                  name="categories"
                  value={code}
                  checked={filter.categories?.includes(code)}
                />
                {language === 'ja' ? labelJa : labelEn}
              </label>
            ))}
          </fieldset>
          <button>{words.applyCategories}</button>
        </FilterForm>
      </div>
    </details>
  );
}

/** Links and plain forms, so that every choice lands in the address and none needs a script. */
export function Controls({ view, search }: ViewProps & { search: PlaceSearch | undefined }) {
  const { words } = view;
  return (
    <div class="controls">
      <Trail view={view} />
      <FilterForm view={view} name="find">
        <input
          type="search"
          name="place"
          value={search?.typed}
          aria-label={words.place}
          placeholder={words.placeHint}
          required
        />
        <button>{words.find}</button>
      </FilterForm>
      {search && <Candidates view={view} search={search} />}
      <Conditions view={view} />
      <MoreFilters view={view} />
    </div>
  );
}
