import type { Model, ModelStatic } from 'sequelize';

/** Inserts `rows` in one statement, overwriting those whose primary key is stored. */
export async function upsertRows(model: ModelStatic<Model>, rows: object[]): Promise<void> {
  const { primaryKeyAttributes } = model;
  const updateOnDuplicate = Object.keys(model.getAttributes()).filter(
    (name) => !primaryKeyAttributes.includes(name),
  );
  await model.bulkCreate(
    rows.map((row) => ({ ...row })),
    { updateOnDuplicate },
  );
}
