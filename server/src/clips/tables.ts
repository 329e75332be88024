export interface ClipTables {
  clips: { user_id: string; incident_id: number; created_at: Date };
}
