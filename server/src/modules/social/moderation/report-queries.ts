import type { Database } from '../../../database/database.js';

interface ReportSummary {
  createdAt: string;
  reason: string;
  details: string;
  reporterEmail: string;
  targetEmail: string;
  targetName: string | null;
}

/** Returns the newest `limit` reports. They hold email addresses, so no route may return them. */
export function listReports(database: Database, limit: number): Promise<ReportSummary[]> {
  return database.selectRows(
    `SELECT strftime('%FT%TZ', reports.created_at / 1000, 'unixepoch') AS createdAt, reason, details,
       reporters.email AS reporterEmail, targets.email AS targetEmail,
       targets.display_name AS targetName
     FROM reports
     JOIN users AS reporters ON reporters.id = reporter_id
     JOIN users AS targets ON targets.id = target_id
     ORDER BY reports.created_at DESC LIMIT $limit`,
    { limit },
  );
}
