import {
  DataTypes,
  type DataType,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Optional,
} from 'sequelize';

/**
 * A model whose `DefaultedKey` attributes and nullable attributes may be omitted on creation. A
 * field of `Associations` is set only on the rows of a query that includes it.
 */
export type ModelOf<
  Attributes extends object,
  DefaultedKey extends keyof Attributes = never,
  Associations extends object = object,
> = ModelStatic<Model<Attributes, Optional<Attributes, DefaultedKey>> & Attributes & Associations>;

// Sequelize mutates column options, so each use needs its own object.

export function createUuidKey(): ModelAttributeColumnOptions {
  return { type: DataTypes.TEXT, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function createSerialKey(): ModelAttributeColumnOptions {
  return { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true };
}

export function createTextKey(): ModelAttributeColumnOptions {
  return { type: DataTypes.TEXT, primaryKey: true };
}

export function createDefaultedColumn(
  type: DataType,
  defaultValue: unknown,
): ModelAttributeColumnOptions {
  return { type, defaultValue };
}
