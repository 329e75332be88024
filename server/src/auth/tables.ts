import type { Role } from '@machiakari/core/api/auth';
import type { Language } from '@machiakari/core/language';
import type { Generated } from 'kysely';

export interface AuthTables {
  installation: { only_row: Generated<boolean>; secret_check: string };
  users: {
    id: Generated<string>;
    email_hash: string;
    role: Generated<Role>;
    language: Language;
    created_at: Date;
    /** Null for a moderator whom the operator has added and who has not yet signed in. */
    terms_accepted_at: Date | null;
    suspended_at: Date | null;
  };
  sessions: { id: Generated<string>; token_hash: string; user_id: string; created_at: Date };
  mailed_codes: {
    email_hash: string;
    purpose: string;
    code_hash: string;
    sent_at: Date;
    wrong_attempts: Generated<number>;
  };
  allowance_uses: { id: Generated<number>; allowance: string; holder_hash: string; frees_at: Date };
}
