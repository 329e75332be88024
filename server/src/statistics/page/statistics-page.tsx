/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { FastifyReply } from 'fastify';
import { lookOf } from '../../pages/look';
import { sendPage } from '../../pages/send-page';
import { areaTitle, datesText, extentText } from '../conditions';
import type { Findings } from '../figures';
import { AttributeBars, CategoryBars, ChangeMark, ItemGallery, SubAreaBars } from './bars';
import { Closing, shareLinkOf } from './closing';
import { Controls, type PlaceSearch } from './controls';
import { HourChart } from './hour-chart';
import { MonthChart } from './month-chart';
import { NothingFound, Overview } from './overview';
import { STATISTICS_STYLES } from './styles';
import { viewOf, type ViewProps } from './view';

function Breakdown({ view }: ViewProps) {
  const { byCategory } = view.figures;
  if (byCategory.length === 0) return null;
  return (
    <>
      <h2>{view.words.breakdown}</h2>
      <div class={byCategory.length > 7 ? 'pair tall-first' : 'pair'}>
        <CategoryBars view={view} />
        <MonthChart view={view} section="month" months={view.figures} />
        <HourChart view={view} />
      </div>
      <SubAreaBars view={view} />
    </>
  );
}

function Traits({ view }: ViewProps) {
  const { byVictim, bySetting, byAct, byAnimal } = view.figures;
  if ([byVictim, bySetting, byAct, byAnimal].flat().length === 0) return null;
  return (
    <>
      <h2>{view.words.traits}</h2>
      <p class="secondary">{view.words.traitsNote}</p>
      <div class="row">
        <AttributeBars view={view} section="victim" rows={byVictim} />
        <AttributeBars view={view} section="setting" rows={bySetting} />
        <AttributeBars view={view} section="act" rows={byAct} />
        <AttributeBars view={view} section="animal" rows={byAnimal} />
      </div>
    </>
  );
}

function Descriptions({ view }: ViewProps) {
  const { total, ...galleries } = view.figures.descriptions;
  if (Object.values(galleries).flat().length === 0) return null;
  return (
    <>
      <h2>{view.words.descriptions}</h2>
      <p class="secondary">{view.words.descriptionsNote(total)}</p>
      <div class="row">
        {(['clothes', 'colours', 'vehicles'] as const).map((section) => (
          <ItemGallery key={section} view={view} section={section} rows={galleries[section]} />
        ))}
      </div>
    </>
  );
}

function FraudCalls({ view }: ViewProps) {
  const { total, change, byAct } = view.figures.fraudCalls;
  if (total === 0) return null;
  return (
    <section class="fraud" aria-label={view.words.fraudCalls}>
      <h2>{view.words.fraudCalls}</h2>
      <p class="headline beside">
        {view.words.reports(total)} <ChangeMark view={view} change={change} />
      </p>
      <p class="secondary">{view.words.fraudCallsNote}</p>
      <div class="pair">
        <MonthChart view={view} section="fraudMonth" months={view.figures.fraudCalls} />
        <AttributeBars view={view} section="fraudAct" rows={byAct} />
      </div>
    </section>
  );
}

export function sendStatisticsPage(
  reply: FastifyReply,
  findings: Findings,
  { search, publicUrl }: { search: PlaceSearch | undefined; publicUrl: string },
): FastifyReply {
  const view = viewOf(findings, lookOf(reply.request));
  const { words, language } = view;
  const shareLink = shareLinkOf(view, publicUrl);
  return sendPage(reply, {
    title: words.title(areaTitle(view, language)),
    summary: [extentText(view, language), datesText(view.filter, language)].filter(Boolean).join(' · '),
    canonical: shareLink,
    styles: STATISTICS_STYLES,
    body: (
      <>
        <Controls view={view} search={search} />
        {view.figures.total > 0 ? <Overview view={view} /> : <NothingFound view={view} />}
        <Breakdown view={view} />
        <Traits view={view} />
        <Descriptions view={view} />
        <FraudCalls view={view} />
        <Closing view={view} shareLink={shareLink} />
      </>
    ),
  });
}
