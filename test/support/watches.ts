import { pointAway } from '@machiakari/core/geo';

const CENTRE = { lat: 35.690921, lng: 139.70025 };

/** Snatch thefts within 2 km of Shinjuku Station, in push mode. */
export const HOME = {
  name: 'Home',
  centerLat: CENTRE.lat,
  centerLng: CENTRE.lng,
  radiusKm: 2,
  categories: ['snatch_theft'],
  notifyMode: 'push',
};

export const kmFromHome = (km, bearing = 90) => pointAway(CENTRE, km, bearing);

export async function saveWatch(member, change = {}) {
  const { status, body } = await member.post('/watches', { ...HOME, ...change });
  if (status !== 201) throw new Error(`Saving a watch failed: ${body.message}`);
  return body;
}

export async function unseenCounts(member) {
  return (await member.get('/watches')).body.items.map(({ unseenCount }) => unseenCount);
}

/** Starts to poll as a device does. Each call of the result gives what is new since the one before. */
export async function startPolling(member) {
  let { since } = (await member.get('/notifications')).body;
  return async () => {
    const { body } = await member.get('/notifications', { since, limit: 500 });
    since = body.since;
    return {
      ...body,
      titles: body.alerts.map(({ title }) => title),
      ids: body.items.map((item) => item.incidentId),
    };
  };
}
