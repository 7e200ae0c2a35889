/**
 * A schema change as raw SQL, one statement per entry. To rebuild a table, create its successor,
 * copy the rows, drop it, rename the successor and create the indexes again. Sequelize's
 * `changeColumn`, `removeColumn` and `addConstraint` lose a SQLite table's constraints and indexes.
 */
export interface Migration {
  name: string;
  statements: string[];
}
