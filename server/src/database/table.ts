import { DataTypes, type AbstractDataType, type ModelAttributeColumnOptions } from 'sequelize';

/** Sequelize's options for a column. `valueType` is never set: it only carries the value's type. */
type Column<Value> = ModelAttributeColumnOptions & { valueType?: Value };
type DefaultedColumn<Value> = Column<Value> & ({ defaultValue: unknown } | { autoIncrement: true });

const BaseType = (DataTypes.ABSTRACT.prototype as object).constructor as new () => AbstractDataType;

/** Sequelize writes most values into the statement, which SQLite ends at the first NUL. */
class TextType extends BaseType {
  override key = 'TEXT_WITHOUT_NUL';

  override stringify(value: unknown): string {
    return String(value).replaceAll('\0', '\uFFFD');
  }
}

export const TEXT: Column<string> = { type: new TextType() };
export const INTEGER: Column<number> = { type: DataTypes.INTEGER };
export const REAL: Column<number> = { type: DataTypes.REAL };
export const BOOLEAN: Column<boolean> = { type: DataTypes.BOOLEAN };
export const TEXT_KEY = defineKey(TEXT);
export const UUID_KEY: DefaultedColumn<string> = { ...TEXT_KEY, defaultValue: DataTypes.UUIDV4 };
export const SERIAL_KEY: DefaultedColumn<number> = { ...defineKey(INTEGER), autoIncrement: true };

export function defineEnum<Value extends string>(): Column<Value> {
  return { type: new TextType() };
}

export function defineJson<Value>(): Column<Value> {
  return { type: DataTypes.JSON };
}

export function defineKey<Value>(column: Column<Value>): Column<Value> {
  return { ...column, primaryKey: true };
}

export function allowNull<Value>(column: Column<Value>): Column<Value | null> {
  return { ...column, allowNull: true };
}

export function addDefault<Value>(
  column: Column<Value>,
  defaultValue: NoInfer<Readonly<Value>>,
): DefaultedColumn<Value> {
  return { ...column, defaultValue };
}

/** `mayBelongTo` is for a `foreignKey` that can be null, or holds an item id or a creator id. */
interface Association {
  kind: 'belongsTo' | 'mayBelongTo' | 'hasMany';
  modelName: string;
  foreignKey: string;
  sourceKey?: string;
}

function createAssociationFactory<Kind extends Association['kind']>(kind: Kind) {
  return <Name extends string>(modelName: Name, foreignKey: string) => ({
    kind,
    modelName,
    foreignKey,
  });
}

export const belongsTo = createAssociationFactory('belongsTo');
export const mayBelongTo = createAssociationFactory('mayBelongTo');
export const hasMany = createAssociationFactory('hasMany');

/** Maps columns and associations; the migrations own constraints. Instants are epoch milliseconds. */
export interface Table {
  name: string;
  columns: Record<string, Column<unknown>>;
  /** By the alias that a query includes. */
  associations?: Record<string, Association>;
}

export type RowOf<Source extends Table> = {
  [Key in keyof Source['columns']]: Exclude<Source['columns'][Key]['valueType'], undefined>;
};

/** The columns that may be omitted on creation. Sequelize adds the nullable ones. */
export type DefaultedKeyOf<Source extends Table> = {
  [Key in keyof Source['columns']]: Source['columns'][Key] extends DefaultedColumn<unknown>
    ? Key
    : never;
}[keyof Source['columns']];
