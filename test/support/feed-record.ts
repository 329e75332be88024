let made = 0;

/** A record in our own import format: a snatch theft by Shinjuku Station an hour ago, but for what `change` says. */
export function feedRecord(change, now) {
  return {
    id: `record-${++made}`,
    sourceName: '警視庁',
    category: 'snatch_theft',
    title: 'ひったくり',
    summary: '歩行者がかばんを奪われました。',
    publishedAt: now.toISOString(),
    occurredAt: new Date(now - 3_600_000).toISOString(),
    ...(!change.address && { lat: 35.690921, lng: 139.70025 }),
    ...change,
  };
}
