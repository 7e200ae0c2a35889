import type { Model, ModelStatic, Optional, Sequelize } from 'sequelize';

import type { DefaultedKeyOf, RowOf, Table } from '../table.js';
import { ACCOUNT_TABLES } from './accounts.js';
import { ALERT_TABLES } from './alerts.js';
import { CATALOG_SYNC_TABLES } from './catalog-sync.js';
import { CATALOG_TABLES } from './catalog.js';
import { CUSTOM_ITEM_TABLES } from './custom-items.js';
import { FRIEND_TABLES } from './friends.js';
import { HOUSEHOLD_TABLES } from './households.js';
import { IMPORT_TABLES } from './imports.js';
import { OFFER_TABLES } from './offers.js';
import { REFRESH_TABLES } from './refresh.js';
import { TRACKING_TABLES } from './tracking.js';

/** Every table, by the name of its model. */
const TABLES = {
  ...ACCOUNT_TABLES,
  ...ALERT_TABLES,
  ...CATALOG_SYNC_TABLES,
  ...CATALOG_TABLES,
  ...CUSTOM_ITEM_TABLES,
  ...FRIEND_TABLES,
  ...HOUSEHOLD_TABLES,
  ...IMPORT_TABLES,
  ...OFFER_TABLES,
  ...REFRESH_TABLES,
  ...TRACKING_TABLES,
};
type Tables = typeof TABLES;

/** An association's field is set only on the rows of a query that includes it. */
type InstanceOf<Source extends Table> = Model<
  RowOf<Source>,
  Optional<RowOf<Source>, DefaultedKeyOf<Source>>
> &
  RowOf<Source> & {
    [Alias in keyof Source['associations']]: Included<Source['associations'][Alias]>;
  };

type Included<Association> = Association extends {
  kind: infer Kind;
  modelName: infer Name extends keyof Tables;
}
  ? Kind extends 'hasMany'
    ? InstanceOf<Tables[Name]>[]
    : InstanceOf<Tables[Name]> | (Kind extends 'mayBelongTo' ? null : never)
  : never;

export type Models = { [Name in keyof Tables]: ModelStatic<InstanceOf<Tables[Name]>> };

export function defineModels(sequelize: Sequelize): Models {
  const tables = Object.entries<Table>(TABLES);
  for (const [modelName, { name, columns }] of tables) {
    // Sequelize mutates column options, so each column needs its own copy.
    const copies = Object.entries(columns).map(([key, column]) => [key, { ...column }] as const);
    sequelize.define(modelName, Object.fromEntries(copies), { tableName: name });
  }
  for (const [sourceName, { associations = {} }] of tables) {
    const source = sequelize.model(sourceName);
    for (const [as, { kind, modelName, ...keys }] of Object.entries(associations)) {
      if (kind === 'hasMany') source.hasMany(sequelize.model(modelName), { as, ...keys });
      else source.belongsTo(sequelize.model(modelName), { as, ...keys });
    }
  }
  return sequelize.models as Models;
}
