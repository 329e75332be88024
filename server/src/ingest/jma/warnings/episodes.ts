import { DAY_MS, HOUR_MS } from '@machiakari/core/time';
import type { Level, Warning, WarningReport } from './report';

interface Mention {
  report: WarningReport;
  warning: Warning;
}

/** One warning in one municipality, from its issue to its end. It stays in force under a higher one. */
export interface Episode {
  level: Level;
  mentions: [Mention, ...Mention[]];
  /** It is only what a higher warning has overtaken or left behind, so nobody needs telling. */
  outranked: boolean;
  /** "missed" where a later issue shows that there was a lifting, which never arrived. */
  end?: { how: 'lifted' | 'cancelled' | 'missed'; report: WarningReport };
}

/** A second 発表 within this time repeats the first. */
const REPEAT_MS = 3 * HOUR_MS;
/** A warning in force is restated several times a day. */
const LONGEST_SILENCE_MS = 7 * DAY_MS;

function inOrder(reports: WarningReport[], code: string): WarningReport[] {
  const strength = ({ said: { [code]: said }, cancels }: WarningReport) =>
    cancels ? -1 : typeof said === 'object' ? said.level : 0;
  return reports
    .filter(({ said }) => code in said)
    .sort(
      (a, b) =>
        a.reportedAt - b.reportedAt ||
        a.sentAt - b.sentAt ||
        Number(a.combined) - Number(b.combined) ||
        strength(b) - strength(a),
    );
}

/** Follows one hazard in one municipality through the reports, whose order as given does not matter. */
export function episodesOf(reports: WarningReport[], code: string): Episode[] {
  const episodes: Episode[] = [];
  /** From the lowest level up. */
  const open: Episode[] = [];
  const endAbove = (level: number, end: Episode['end']) => {
    while ((open.at(-1)?.level ?? 0) > level) open.pop()!.end = end;
  };
  let heardAt = 0;

  for (const report of inOrder(reports, code)) {
    const warning = report.said[code];
    if (typeof warning !== 'object') {
      if (!report.cancels) endAbove(0, { how: 'lifted', report });
      continue;
    }
    if (report.cancels) {
      endAbove(warning.level - 1, { how: 'cancelled', report });
      continue;
    }

    const silence = report.reportedAt - heardAt;
    heardAt = report.reportedAt;
    const isReissued = warning.onset === 'issued' && warning.level <= (open.at(-1)?.level ?? 0);
    if (silence > (isReissued ? REPEAT_MS : LONGEST_SILENCE_MS)) endAbove(0, { how: 'missed', report });

    const before = open.at(-1)?.level ?? 0;
    const level = report.combined && warning.level === 3 && before === 4 ? 4 : warning.level;
    endAbove(level, { how: 'lifted', report });

    const standing = open.at(-1);
    if (standing?.level === level) {
      standing.mentions.push({ report, warning });
      continue;
    }
    if (standing) standing.outranked = true;
    const outranked = level < before && warning.onset !== 'issued';
    const episode: Episode = { level, outranked, mentions: [{ report, warning }] };
    episodes.push(episode);
    open.push(episode);
  }
  return episodes;
}
