import { FEWEST_TO_JUDGE } from '@machiakari/core/api/statistics';
import { attributeGroupOf, type Attribute } from '@machiakari/core/attributes/groups';
import { jstParts } from '@machiakari/core/time';
import { calendarYear, datesText } from '../conditions';
import { hourTotals, sumOf } from '../sums';
import { ANSWER_WORDS } from './answer-words';
import type { ViewProps } from './view';

type View = ViewProps['view'];

interface Answer {
  headline: string;
  sentences: (string | false | undefined)[];
  next?: { label: string; href: string };
}

const CHILD: Attribute = 'child victim';
const SCHOOL_AGES: string[] = [
  'preschooler',
  'primary pupil',
  'junior high student',
  'high school student',
] satisfies Attribute[];
const WINDOW_HOURS = 3;

const percentOf = (count: number, total: number) => Math.round((100 * count) / total);
const withoutFraudCalls = ({ figures }: View) => figures.total - figures.fraudCalls.total;

/** The page narrowed to one attribute. Others of its group go, since within a group any one would do. */
export function linkToAttribute({ filter, linkWith }: View, attribute: string): string {
  const kept = filter.attributes?.filter((other) => attributeGroupOf(other) !== attributeGroupOf(attribute));
  return linkWith({ attributes: [...(kept ?? []), attribute] });
}

function what(view: View): Answer {
  const { language, figures } = view;
  const words = ANSWER_WORDS[language];
  const { name, count } = figures.byCategory[0]!;
  const following = figures.byCategory.slice(1, 3).map((row) => row.name[language]);
  return {
    headline: name[language],
    sentences: [
      words.commonest(count, withoutFraudCalls(view), percentOf(count, withoutFraudCalls(view))),
      following.length > 0 && words.followedBy(following),
    ],
  };
}

function when({ language, figures }: View): Answer {
  const words = ANSWER_WORDS[language];
  const hours = hourTotals(figures.byWeekdayHour);
  if (sumOf(hours) < FEWEST_TO_JUDGE) return { headline: words.cannotSay, sentences: [words.fewHours] };
  const windows = hours.map(
    (count, hour) => count && sumOf([...hours, ...hours].slice(hour, hour + WINDOW_HOURS)),
  );
  const most = Math.max(...windows);
  const first = windows.indexOf(most);
  return {
    headline: words.hours(first, (first + WINDOW_HOURS) % 24 || 24),
    sentences: [words.shareOfHours(percentOf(most, sumOf(hours)))],
  };
}

function who(view: View): Answer {
  const { language, figures, filter } = view;
  const words = ANSWER_WORDS[language];
  const [commonest] = figures.byVictim;
  const children = figures.byVictim.find(({ code }) => code === CHILD);
  if (!commonest) return { headline: words.unstated, sentences: [words.noVictims] };
  if (!children)
    return { headline: commonest.name[language], sentences: [words.noChildren(commonest.count)] };
  const age = figures.byVictim.find(({ code }) => SCHOOL_AGES.includes(code));
  return {
    headline: words.children(children.count),
    sentences: [
      age && words.mostlyAmong(age.name[language], age.count),
      commonest.count > children.count && words.namedMost(commonest.name[language], commonest.count),
    ],
    next: filter.attributes?.includes(CHILD)
      ? undefined
      : { label: words.onlyChildren, href: linkToAttribute(view, CHILD) },
  };
}

function change(view: View): Answer {
  const { language, figures, filter, now } = view;
  const words = ANSWER_WORDS[language];
  const { period, withheld, change: overall } = figures.comparison;
  if (overall && period) {
    const compared = words.against(withoutFraudCalls(view), overall.before, datesText(period, language));
    return { headline: words.trend(overall), sentences: [compared, !filter.to && words.stillArriving] };
  }
  const [headline = '', reason] = words.withheld[withheld!];
  if (period) return { headline, sentences: [reason] };
  const newestYear = parseInt(figures.byMonth.at(-1)?.month ?? '');
  const dates = newestYear < jstParts(now).year ? calendarYear(newestYear) : { days: 90 };
  return {
    headline,
    sentences: [reason],
    next: { label: datesText(dates, language), href: view.linkToDates(dates) },
  };
}

/** Plain answers to a parent's four questions, for figures that hold more than fraud calls. */
export function answersOf(view: View): (Answer & { question: string })[] {
  const { questions } = ANSWER_WORDS[view.language];
  return [
    { question: questions.what, ...what(view) },
    { question: questions.when, ...when(view) },
    { question: questions.who, ...who(view) },
    { question: questions.change, ...change(view) },
  ];
}
