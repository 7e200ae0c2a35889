import { DataTypes, type Sequelize } from 'sequelize';

import { createTextKey, type ModelOf } from '../define-model.js';
import type { Item } from './catalog.js';

interface Countdown {
  userId: string;
  itemId: string;
  releaseKey: string;
}

/** The last exported `content` of a calendar event. `sequence` rises when it changes. */
interface CalendarRevision {
  userId: string;
  uid: string;
  content: string;
  sequence: number;
}

export interface ListModels {
  Countdown: ModelOf<Countdown, never, { item: Item }>;
  CalendarRevision: ModelOf<CalendarRevision>;
}

export function defineListModels(sequelize: Sequelize): ListModels {
  return {
    Countdown: sequelize.define('countdowns', {
      userId: createTextKey(),
      itemId: DataTypes.TEXT,
      releaseKey: DataTypes.TEXT,
    }),
    CalendarRevision: sequelize.define('calendar_revisions', {
      userId: createTextKey(),
      uid: createTextKey(),
      content: DataTypes.TEXT,
      sequence: DataTypes.INTEGER,
    }),
  };
}
