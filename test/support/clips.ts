/** Gives a member many clips at once, for tests at the limit. */
export function storeClips({ db, services }, member, incidentIds) {
  const clips = incidentIds.map((id) => ({
    user_id: member.id,
    incident_id: id,
    created_at: services.clock(),
  }));
  return db.insertInto('clips').values(clips).execute();
}
