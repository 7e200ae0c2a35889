import type { Database } from '../../../database/database.js';
import type { DeviceRegistration } from './schemas.js';

/** Replaces the earlier registration of `pushToken`, which may be another account's. */
export function registerDevice(
  database: Database,
  sessionTokenHash: string,
  pushToken: string,
  registration: DeviceRegistration,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { Device, Session } = database.models;
    // A concurrent sign-out may have deleted the session.
    if (!(await Session.findByPk(sessionTokenHash))) return;
    await Device.upsert({ pushToken, sessionTokenHash, ...registration });
  });
}
