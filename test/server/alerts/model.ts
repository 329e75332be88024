import { haversineKm } from '@machiakari/core/geo';
import { MINUTE_MS } from '@machiakari/core/time';

/** One member's watches by brute force. It keeps every event, and raises alerts as they happen. */
export function bruteForceModel() {
  const watches = [];
  const incidents = new Map();
  const inbox = [];
  let step = 0;
  let unpolled = { ids: [], alerts: [] };

  const matches = (watch, incident) =>
    !incident.history &&
    !incident.withdrawn &&
    (watch.categories.length === 0 || watch.categories.includes(incident.category)) &&
    haversineKm({ lat: watch.centerLat, lng: watch.centerLng }, incident) <= watch.radiusKm;
  const countOf = (watch) =>
    [...incidents.values()].filter((one) => one.added > watch.opened && matches(watch, one)).length;

  function raiseAlerts(now) {
    const windowOf = (watch) =>
      watch.heard.filter(({ id, at }) => now - at < 10 * MINUTE_MS && !incidents.get(id).withdrawn);
    const told = [];
    for (const watch of [...watches].sort((a, b) => windowOf(b).length - windowOf(a).length)) {
      const fresh = watch.heard
        .filter((one) => one.step === step && !told.includes(one.id))
        .map(({ id }) => id);
      told.push(...fresh);
      if (fresh.length > 0 && windowOf(watch).length > 3) {
        const ending = ` new in ${watch.name} area`;
        unpolled.alerts = [
          ...unpolled.alerts.filter((alert) => !alert.endsWith(ending)),
          windowOf(watch).length + ending,
        ];
      } else unpolled.alerts.push(...fresh);
    }
  }

  return {
    watches,
    save: (watch) => watches.push({ ...watch, made: ++step, opened: step, heard: [] }),
    open: (watch) => (watch.opened = ++step),

    import(records, now) {
      step++;
      for (const record of records) {
        const before = incidents.get(record.id);
        const incident = { ...record, added: before?.added ?? step };
        incidents.set(incident.id, incident);
        const same =
          before && ['lat', 'lng', 'category', 'withdrawn'].every((field) => before[field] === record[field]);
        const reached = watches.filter(
          (watch) => watch.notifyMode !== 'off' && watch.made < incident.added && matches(watch, incident),
        );
        if (same || reached.length === 0 || inbox.includes(incident.id)) continue;
        inbox.push(incident.id);
        unpolled.ids.push(incident.id);
        for (const watch of reached) {
          if (watch.notifyMode === 'push' && !watch.quietCategories.includes(incident.category))
            watch.heard.push({ id: incident.id, at: now, step });
        }
      }
      raiseAlerts(now);
    },

    /** An alert stands here as its incident's id, or for a bundle as its title. */
    poll() {
      const { ids, alerts } = unpolled;
      unpolled = { ids: [], alerts: [] };
      return {
        ids: ids.sort(),
        alerts: alerts.sort(),
        counts: watches.map(countOf),
        badge: watches
          .filter((watch) => watch.notifyMode !== 'off')
          .reduce((sum, watch) => sum + countOf(watch), 0),
        unread: inbox.filter((id) => !incidents.get(id).withdrawn).length,
      };
    },
  };
}
