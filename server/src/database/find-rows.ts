import {
  DataTypes,
  type Attributes,
  type FindOptions,
  type Model,
  type ModelStatic,
} from 'sequelize';

/** Returns plain rows with their booleans and JSON parsed, without the cost of building instances. */
export async function findRows<Instance extends Model>(
  model: ModelStatic<Instance>,
  options: Omit<FindOptions<Attributes<Instance>>, 'attributes'>,
): Promise<Attributes<Instance>[]> {
  const rows = (await model.findAll({ ...options, raw: true })) as Record<string, unknown>[];
  for (const [name, { type }] of Object.entries(model.getAttributes())) {
    const isJson = type instanceof DataTypes.JSON;
    if (!isJson && !(type instanceof DataTypes.BOOLEAN)) continue;
    for (const row of rows) {
      if (row[name] === null) continue;
      row[name] = isJson ? JSON.parse(row[name] as string) : row[name] === 1;
    }
  }
  return rows;
}
