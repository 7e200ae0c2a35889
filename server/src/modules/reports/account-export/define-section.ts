import { Op, type Attributes, type Model, type ModelStatic, type WhereOptions } from 'sequelize';

import type { Models } from '../../../database/models/index.js';

export interface ExportSection {
  modelName: keyof Models;
  /** Yields the records of `userId` in batches that fit in memory. */
  generateBatches(models: Models, userId: string): AsyncIterable<object[]>;
}

interface SectionOptions<Row extends Model> {
  /** A row is the user's if any of these attributes holds their id. Defaults to `userId`. */
  userKeys?: (keyof Attributes<Row> | `$${string}$`)[];
  where?: WhereOptions<Attributes<Row>>;
  /** The associations that `createRecord` reads. */
  include?: (keyof Row & string)[];
  createRecord: (row: Row) => object;
}

/** Defines a section that has one record for each of the user's rows of `modelName`. */
export function defineSection<Name extends keyof Models>(
  modelName: Name,
  options: SectionOptions<InstanceType<Models[Name]>>,
): ExportSection {
  const { userKeys = ['userId'], where = {}, include, createRecord } = options;
  return {
    modelName,
    async *generateBatches(models, userId) {
      const model: ModelStatic<Model> = models[modelName];
      const userCondition = { [Op.or]: userKeys.map((key) => ({ [key]: userId })) };
      const rows = await model.findAll({ where: { [Op.and]: [userCondition, where] }, include });
      yield (rows as InstanceType<Models[Name]>[]).map(createRecord);
    },
  };
}
