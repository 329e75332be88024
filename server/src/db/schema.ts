import type { AlertTables } from '../alerts/tables';
import type { AuthTables } from '../auth/tables';
import type { ClipTables } from '../clips/tables';
import type { IncidentTables } from '../incidents/tables';
import type { BulletinTables } from '../ingest/bulletins/tables';
import type { JmaTables } from '../ingest/jma/tables';
import type { ModerationTables } from '../moderation/tables';
import type { PlaceTables } from '../places/tables';
import type { PostTables } from '../posts/tables';
import type { SourceTables } from '../sources/tables';
import type { WatchTables } from '../watches/tables';

export type Tables = AuthTables &
  PlaceTables &
  IncidentTables &
  BulletinTables &
  JmaTables &
  SourceTables &
  WatchTables &
  AlertTables &
  ClipTables &
  PostTables &
  ModerationTables;
