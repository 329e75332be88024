import type { Incident } from '../api/incidents';
import { ALERT_LIMITS, type WatchAlert } from '../api/notifications';
import { incidentPlace } from '../incident-in-words';
import type { Language } from '../language';
import { DAY_MS, MINUTE_MS } from '../time';
import { ALERT_WORDS, headlineOf, leadingCategories } from './alert-words';

export const BUNDLE_WINDOW_MS = ALERT_LIMITS.windowMinutes * MINUTE_MS;

/** A notification that is to be heard. */
export interface AlertCause {
  id: string;
  /** Those that arrived together share a round. Rounds count up in the order in which they became visible. */
  round: number;
  sentAt: Date;
  /** Every watch that asks for an alert about it. */
  watchIds: string[];
  /** It waited for the end of quiet hours. */
  held: boolean;
  incident: Pick<
    Incident,
    'id' | 'title' | 'category' | 'attributes' | 'status' | 'municipality' | 'town' | 'placeEn'
  >;
}

interface NamedWatch {
  id: string;
  name: string;
}

interface Listener {
  /** The last round that the device has had. */
  since: number;
  now: Date;
  language: Language;
  /** Oldest first. */
  watches: NamedWatch[];
}

function categoriesOf(causes: AlertCause[], language: Language): string {
  return leadingCategories(
    causes.map(({ incident }) => incident.category),
    language,
  );
}

function single({ id, incident }: AlertCause, watch: NamedWatch, language: Language): WatchAlert {
  return {
    id,
    title: headlineOf(incident, language),
    body: `${ALERT_WORDS[language].area(watch.name)} · ${incidentPlace(incident, language)}`,
    collapseKey: `incident-${incident.id}`,
    incidentId: incident.id,
    watchId: watch.id,
  };
}

function bundle(window: AlertCause[], round: number, watch: NamedWatch, language: Language): WatchAlert {
  return {
    id: `${watch.id}-${round}`,
    title: ALERT_WORDS[language].bundle(window.length, watch.name),
    body: categoriesOf(window, language),
    collapseKey: `watch-${watch.id}`,
    watchId: watch.id,
  };
}

function summary(
  kind: 'afterQuietHours' | 'afterAbsence',
  causes: AlertCause[],
  language: Language,
): WatchAlert[] {
  const last = causes.at(-1);
  if (!last) return [];
  const id = `summary-${last.id}`;
  const title = ALERT_WORDS[language][kind](causes.length);
  return [{ id, title, body: categoriesOf(causes, language), collapseKey: id }];
}

/** The busiest watch speaks first, and an arrival that one watch has told of is not told by another. */
function alertsOfRound({ round, sentAt }: AlertCause, all: AlertCause[], { watches, language }: Listener) {
  const opens = sentAt.getTime() - BUNDLE_WINDOW_MS;
  const recent = all.filter((cause) => !cause.held && cause.round <= round && cause.sentAt.getTime() > opens);
  const told = new Set<AlertCause>();
  return watches
    .map((watch) => ({ watch, window: recent.filter(({ watchIds }) => watchIds.includes(watch.id)) }))
    .sort((a, b) => b.window.length - a.window.length)
    .flatMap(({ watch, window }) => {
      const arrivals = window.filter((cause) => cause.round === round && !told.has(cause));
      for (const cause of arrivals) told.add(cause);
      return arrivals.length > 0 && window.length > ALERT_LIMITS.singles
        ? [bundle(window, round, watch, language)]
        : arrivals.map((cause) => single(cause, watch, language));
    });
}

/**
 * What a device should show, oldest first. `causes` are in order of round, and reach one window further back than
 * `since`. Those that have waited for the device for over a day are told in one line.
 */
export function composeAlerts(causes: AlertCause[], listener: Listener): WatchAlert[] {
  const { since, now, language } = listener;
  const missed: AlertCause[] = [];
  const rounds = new Map<number, AlertCause>();
  for (const cause of causes) {
    if (cause.round <= since) continue;
    if (now.getTime() - cause.sentAt.getTime() > DAY_MS) missed.push(cause);
    else rounds.set(cause.round, cause);
  }

  const alerts = [...rounds.values()].flatMap((one) =>
    one.held
      ? summary(
          'afterQuietHours',
          causes.filter(({ round }) => round === one.round),
          language,
        )
      : alertsOfRound(one, causes, listener),
  );
  const latest = new Map(alerts.map((alert) => [alert.collapseKey, alert]));
  return [
    ...summary('afterAbsence', missed, language),
    ...alerts.filter((alert) => latest.get(alert.collapseKey) === alert),
  ];
}
