/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { WEEKDAYS } from '@machiakari/core/dates-in-words';
import { WEEK_FROM_MONDAY } from '../listings';
import { hourTotals } from '../sums';
import { grouped } from '../words';
import { ChartCard, lengthOf } from './chart-card';
import { SHADES } from './styles';
import type { ViewProps } from './view';

const LABELLED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

function HourTable({ view: { words, language, figures } }: ViewProps) {
  const week = figures.byWeekdayHour;
  return (
    <div class="sideways" role="group" tabIndex={0} aria-label={words.sections.hour}>
      <table>
        <thead>
          <tr>
            <th scope="col">{words.headings.hour}</th>
            {WEEK_FROM_MONDAY.map((day) => (
              <th key={day} scope="col">
                {WEEKDAYS[language][day]}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {week[0]!.map((_, hour) => (
            <tr key={hour}>
              <th scope="row">{hour}</th>
              {WEEK_FROM_MONDAY.map((day) => (
                <td key={day}>{grouped(week[day]![hour]!)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A cell for each hour of each weekday, under the whole week's total for that hour. */
export function HourChart({ view }: ViewProps) {
  const { words, language, figures } = view;
  const { byWeekdayHour: week, unknownHour } = figures;
  const totals = hourTotals(week);
  const [most, mostInAnHour] = [Math.max(...week.flat()), Math.max(...totals)];
  const notes = [
    most > 0 ? words.hourNote : words.noHours,
    unknownHour > 0 && words.hoursLeftOut(unknownHour),
  ];
  return (
    <ChartCard view={view} section="hour" notes={notes} table={<HourTable view={view} />}>
      {most > 0 && (
        <div class="week" role="img" aria-label={words.sections.hour}>
          <div class="columns">
            {totals.map((count, hour) => (
              <div key={hour} title={`${words.hour(hour)}: ${words.reports(count)}`}>
                {count > 0 && <i style={`height: ${lengthOf(count, mostInAnHour)}`} />}
              </div>
            ))}
          </div>
          {WEEK_FROM_MONDAY.map((day) => [
            <span key="name" class="day">
              {WEEKDAYS[language][day]}
            </span>,
            week[day]!.map((count, hour) => (
              <i
                key={hour}
                class={`shade${Math.ceil((SHADES.length * count) / most)}`}
                title={`${words.hour(hour)}: ${words.reports(count)}`}
              />
            )),
          ])}
          <span />
          {LABELLED_HOURS.map((hour) => (
            <span key={hour} class="hour">
              {hour}
            </span>
          ))}
          <div class="key">
            0
            {[0, ...SHADES].map((_, shade) => (
              <i key={shade} class={`shade${shade}`} />
            ))}
            {words.reports(most)}
          </div>
        </div>
      )}
    </ChartCard>
  );
}
