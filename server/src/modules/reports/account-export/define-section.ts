import {
  Op,
  type Attributes,
  type IncludeOptions,
  type Model,
  type ModelStatic,
  type WhereOptions,
} from 'sequelize';

import type { Models } from '../../../database/models/index.js';
import { formatInstant } from '../../../lib/time.js';

export interface ExportSection {
  modelName: keyof Models;
  /** Yields the records of `userId` in batches that fit in memory. */
  generateBatches(models: Models, userId: string): AsyncIterable<object[]>;
}

interface SectionOptions<Row extends Model> {
  /** A row is the user's if any of these attributes holds their id. Defaults to `userId`. */
  userKeys?: (keyof Attributes<Row> | `$${string}$`)[];
  where?: WhereOptions<Attributes<Row>>;
  /** The attributes that are exported under their own name. */
  fields?: (keyof Attributes<Row> & string)[];
  /** The associations of which `deriveFields` reads one of `NAME_ATTRIBUTES`. */
  include?: (keyof Row & string)[];
  deriveFields?: (row: Row) => object;
}

const NAME_ATTRIBUTES = ['title', 'name', 'displayName'];

function createNameInclude(model: ModelStatic<Model>, association: string): IncludeOptions {
  const attributes = model.associations[association]?.target.getAttributes() ?? {};
  return { association, attributes: NAME_ATTRIBUTES.filter((name) => name in attributes) };
}

/** A number whose name ends in `At` or `Until` is an instant in epoch milliseconds. */
function formatField(name: string, value: unknown): unknown {
  return typeof value === 'number' && /(At|Until)$/.test(name) ? formatInstant(value) : value;
}

/** Defines a section that has one record for each of the user's rows of `modelName`. */
export function defineSection<Name extends keyof Models>(
  modelName: Name,
  options: SectionOptions<InstanceType<Models[Name]>>,
): ExportSection {
  const { userKeys = ['userId'], where = {}, fields = [], include, deriveFields } = options;
  return {
    modelName,
    async *generateBatches(models, userId) {
      const model: ModelStatic<Model> = models[modelName];
      const userCondition = { [Op.or]: userKeys.map((key) => ({ [key]: userId })) };
      const rows = await model.findAll({
        where: { [Op.and]: [userCondition, where] },
        include: include?.map((association) => createNameInclude(model, association)),
      });
      yield rows.map((row) => ({
        ...deriveFields?.(row as InstanceType<Models[Name]>),
        ...Object.fromEntries(fields.map((name) => [name, formatField(name, row.get(name))])),
      }));
    },
  };
}

/** Defines a section with the records that `section` has for each managed user of the household. */
export function defineManagedUserSection(section: ExportSection): ExportSection {
  return {
    modelName: section.modelName,
    async *generateBatches(models, userId) {
      const ownMember = await models.HouseholdMember.findOne({ where: { userId } });
      if (!ownMember) return;

      const members = await models.HouseholdMember.findAll({
        where: { householdId: ownMember.householdId },
        include: 'user',
        order: ['id'],
      });
      for (const { user } of members.filter((member) => member.user.email === null)) {
        for await (const records of section.generateBatches(models, user.id)) {
          yield records.map((record) => ({ name: user.displayName, ...record }));
        }
      }
    },
  };
}
