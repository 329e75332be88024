/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { periodOf } from '@machiakari/core/rules/incident-dates';
import { jstDay, jstInstant } from '@machiakari/core/time';
import type { Months } from '../listings';
import { sumOf } from '../sums';
import { grouped } from '../words';
import { ChartCard, lengthOf } from './chart-card';
import type { ViewProps } from './view';

const MOST_MONTHS = 96;
/** Files hold a few rows from long before their own year, which would squeeze the rest into a corner. */
const STRAY_SHARE = 0.005;
/** As many as fit under the chart on the narrowest phone. */
const MOST_LABELS = 6;
const LABEL_STEPS = [1, 2, 3, 6, 12, 24];

interface Props extends ViewProps {
  section: 'month' | 'fraudMonth';
  months: Months;
}

/** Counts months from the year 0, from `YYYY-MM` or a day. */
const serialOf = (month: string) => parseInt(month) * 12 + Number(month.slice(5, 7)) - 1;

function columnsOf({ view: { filter, now }, months: { byMonth: rows } }: Props) {
  const counts = new Map(rows.map(({ month, count }) => [serialOf(month), count]));
  const { start, end } = periodOf(filter, now);
  const until = end && end < now ? end : now;
  let strays = sumOf([...counts.values()]) * STRAY_SHARE;
  const opening = start ? jstDay(start) : rows.find(({ count }) => (strays -= count) < 0)!.month;
  const last = Math.max(...counts.keys(), start ? serialOf(jstDay(until.getTime() - 1)) : 0);
  const first = Math.max(serialOf(opening), last - MOST_MONTHS + 1);

  return Array.from({ length: last - first + 1 }, (_, index) => {
    const serial = first + index;
    const [year, month] = [Math.floor(serial / 12), (serial % 12) + 1];
    const partial =
      (start !== null && jstInstant(year, month, 1) < start) || jstInstant(year, month + 1, 1) > until;
    return { serial, year, month, partial, count: counts.get(serial) ?? 0 };
  });
}

/** The lowest round number that holds the count, and whose half is a whole number. */
function roundTop(count: number): number {
  const unit = 10 ** Math.floor(Math.log10(count || 1));
  return [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10]
    .map((step) => step * unit)
    .find((top) => top >= count && top % 2 === 0)!;
}

export function MonthChart(props: Props) {
  const { view, section } = props;
  const { byMonth: rows, unknownMonth } = props.months;
  const { words } = view;
  const { sources, comparison } = view.figures;
  const columns = rows.length > 0 ? columnsOf(props) : [];
  const counts = columns.map(({ count }) => count);
  const top = roundTop(Math.max(0, ...counts));
  const step = LABEL_STEPS.find((months) => columns.length / months <= MOST_LABELS)!;
  const earlier = sumOf(rows.map(({ count }) => count)) - sumOf(counts);
  const notes = [
    section === 'month' &&
      sources.length > 1 &&
      (!comparison.period || sources.some(({ whole }) => !whole)) &&
      words.unevenSources,
    counts.includes(0) && words.monthNote,
    columns.some(({ partial, count }) => partial && count > 0) && words.partMonths,
    earlier > 0 && words.earlierMonths(earlier),
    unknownMonth > 0 && words.monthsLeftOut(unknownMonth),
  ];
  return (
    <ChartCard view={view} section={section} notes={notes}>
      <div class="timeline" role="img" aria-label={words.sections[section]}>
        <div class="scale">
          {[top, top / 2, 0].map((value) => (
            <span key={value}>{grouped(value)}</span>
          ))}
        </div>
        <div class="columns">
          {columns.map(({ serial, year, month, partial, count }, index) => (
            <div key={serial} title={`${words.year(year)} ${words.month(month)}: ${words.reports(count)}`}>
              {count > 0 && (
                <i class={partial ? 'partial' : undefined} style={`height: ${lengthOf(count, top)}`} />
              )}
              {serial % step === 0 && (
                <span class="tick">
                  {step < 12 && <span>{words.month(month)}</span>}
                  {(month === 1 || index < step) && <span>{year}</span>}
                </span>
              )}
            </div>
          ))}
        </div>
      </div>
    </ChartCard>
  );
}
