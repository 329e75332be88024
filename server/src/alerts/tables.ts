import type { Generated } from 'kysely';

export interface AlertTables {
  imports: { matched: Generated<boolean> };
  /** One transaction's notifications. `seq` counts in the order of their commits, and is what `since` holds. */
  alert_rounds: { id: Generated<number>; seq: number | null; sent_at: Date };
  /** One row for each member and incident, which is why nobody is told twice. */
  notifications: {
    id: Generated<string>;
    user_id: string;
    /** The row outlives its watch. */
    watch_id: string;
    incident_id: number;
    round_id: number;
    sent_at: Date;
    read_at: Date | null;
    /** The watches that asked for an alert, and for a mail. Null where none did. */
    alerting_watches: string[] | null;
    mailing_watches: string[] | null;
    /** Set while the alert waits for quiet hours to end. Then it gets the round of its summary. */
    held_until: Date | null;
    summary_round_id: number | null;
    /** Set until the mail has been sent. */
    mail_due: Date | null;
  };
  devices: { session_id: string; device_id: string };
  alert_settings: {
    user_id: string;
    time_zone: string;
    quiet_from: string | null;
    quiet_until: string | null;
  };
  alert_addresses: {
    user_id: string;
    sealed_address: string;
    unsubscribe_key: string;
    /** Attempts since the last mail that was accepted. */
    tries: Generated<number>;
    next_try_at: Date | null;
  };
}
