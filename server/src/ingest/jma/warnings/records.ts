import { isDeepStrictEqual } from 'node:util';
import type { Severity } from '@machiakari/core/attributes/hazards';
import { fingerprint } from '../../fingerprint';
import type { IncidentRecord } from '../../reader';
import { JMA_WARNINGS } from '../names';
import { episodesOf, type Episode } from './episodes';
import type { Hazard, Level, WarningReport } from './report';

const SEVERITIES: Record<Level, Severity> = { 3: 'warning', 4: 'urgent warning', 5: 'emergency warning' };

function statusOf({ end }: Episode, name: string, code: string): IncidentRecord['status'] {
  if (!end) return undefined;
  if (end.how === 'missed') return { state: 'lifted' };
  const at = new Date(end.report.reportedAt);
  if (end.how === 'cancelled') return { state: 'withdrawn', at };
  const said = end.report.said[code];
  const note =
    typeof said === 'object'
      ? `${name}は${said.name}に切り替えられました。`
      : `${name}は解除されました。${said ? `\n気象庁の発表: ${said}` : ''}`;
  return { state: 'lifted', at, note };
}

function recordOf(episode: Episode, hazard: Hazard, code: string): IncidentRecord {
  const { level, mentions, outranked, end } = episode;
  const [first] = mentions;
  const exact = mentions.filter(({ report }) => !report.combined);
  const { report, warning } = exact[0] ?? first;
  const areas = new Set((exact.length > 0 ? exact : mentions).flatMap((mention) => mention.warning.areas));
  const { reportedAt, sentAt, combined } = first.report;
  const publishedAt = new Date(reportedAt);
  const startIsKnown = first.warning.onset !== 'continued';
  const statement = `${[...areas].join('、')}に${warning.name}が発表され${startIsKnown ? 'ました' : 'ています'}。`;
  return {
    ...JMA_WARNINGS,
    key: `${code} ${hazard} ${level} ${fingerprint([reportedAt, sentAt, combined])}`,
    category: 'weather_disaster',
    title: warning.name,
    summary: `${statement}\n${report.headline}`.trim(),
    occurredAt: startIsKnown ? publishedAt : null,
    timePrecision: startIsKnown ? 'minute' : 'unknown',
    publishedAt,
    place: { municipalityCode: code, precision: 'city' },
    attributes: [hazard, SEVERITIES[level]],
    status: statusOf(episode, warning.name, code),
    quiet: outranked || end !== undefined,
    coded: true,
  };
}

function bearsOn({ mentions, end }: Episode, report: WarningReport): boolean {
  return (
    mentions.some((mention) => mention.report === report) || (end?.report === report && end.how !== 'missed')
  );
}

/**
 * What a report means for one municipality, beside those already known: the incidents that it speaks of, and `others`
 * that change because it fills a gap between them.
 */
export function recordsAfter(report: WarningReport, known: WarningReport[], hazard: Hazard, code: string) {
  const told = (reports: WarningReport[]) =>
    episodesOf(reports, code).map((episode) => ({ episode, record: recordOf(episode, hazard, code) }));
  const [before, after] = [told(known.filter((other) => other !== report)), told(known)];
  const own = after.filter(({ episode }) => bearsOn(episode, report));
  const withdrawn: IncidentRecord[] = [];

  for (const { episode, record } of before) {
    if (after.some((now) => now.record.key === record.key)) continue;
    // An earlier start has turned up. The incident keeps its id, so that nobody is told of it again.
    const heir = after.find(
      (now) => now.episode.level === episode.level && bearsOn(now.episode, episode.mentions[0].report),
    );
    if (heir) (heir.record.formerKeys ??= []).push(record.key);
    else withdrawn.push({ ...record, status: { state: 'withdrawn' } });
  }
  const changed = after.filter(
    (now) => !own.includes(now) && !before.some(({ record }) => isDeepStrictEqual(record, now.record)),
  );
  return {
    own: own.map(({ record }) => record),
    others: [...changed.map(({ record }) => record), ...withdrawn],
  };
}
