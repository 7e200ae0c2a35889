import type { AppContext } from '../../context.js';
import { MINUTE_MS } from '../../lib/time.js';
import { enqueueMail } from '../../mail/outbox.js';
import { enqueueAlerts } from '../../modules/alerts/delivery/delivery-sql.js';
import {
  createFamilyAlert,
  createFamilyMail,
  isPushEnabled,
} from '../../modules/alerts/family-alerts/messages.js';
import { listDueRecipientIds } from '../../modules/alerts/family-alerts/queries.js';
import { createFamilyBatches } from '../../modules/alerts/family-alerts/service.js';

const BATCH_WINDOW_MS = 15 * MINUTE_MS;
const MAX_RECIPIENTS_PER_TRANSACTION = 200;

/** Alerts members whose first pending addition is `BATCH_WINDOW_MS` old, and returns their count. */
export async function enqueueFamilyAlerts(context: AppContext): Promise<number> {
  const { database, clock } = context;
  const now = clock.getNow();
  const recipientIds = await listDueRecipientIds(
    database,
    now - BATCH_WINDOW_MS,
    MAX_RECIPIENTS_PER_TRANSACTION,
  );
  if (recipientIds.length === 0) return 0;

  await database.runWriteTransaction(async () => {
    const batches = await createFamilyBatches(database, recipientIds);
    const alerts = batches.filter(isPushEnabled).map((batch) => createFamilyAlert(batch, now));
    await enqueueAlerts(database, alerts, 'event');
    // The outbox discards the mail of a recipient whose familyChannel excludes email.
    await enqueueMail(context, batches.map(createFamilyMail));
  });
  return recipientIds.length;
}
