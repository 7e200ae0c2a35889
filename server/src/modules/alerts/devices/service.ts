import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { DeviceRegistration } from './schemas.js';

/** Each reinstallation registers a new device, so a further one replaces the least recently synced. */
export const MAX_DEVICE_COUNT = 10;

/** Replaces the earlier registration of `pushToken`, which may be another account's. */
export function registerDevice(
  { database, clock }: AppContext,
  sessionTokenHash: string,
  pushToken: string,
  registration: DeviceRegistration,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { Device, Session } = database.models;
    const session = await Session.findByPk(sessionTokenHash);
    // A concurrent sign-out may have deleted the session.
    if (!session) return;

    await Device.upsert({ pushToken, sessionTokenHash, syncedAt: clock.getNow(), ...registration });
    const otherDevices = await Device.findAll({
      attributes: ['pushToken'],
      where: { pushToken: { [Op.ne]: pushToken } },
      include: { association: 'session', attributes: [], where: { userId: session.userId } },
      order: [['syncedAt', 'DESC']],
    });
    for (const device of otherDevices.slice(MAX_DEVICE_COUNT - 1)) await device.destroy();
  });
}
