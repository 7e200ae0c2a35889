/**
 * A schema change as raw SQL, one statement per entry. Sequelize's `changeColumn`, `removeColumn`
 * and `addConstraint` rebuild a SQLite table and thereby delete its ON DELETE CASCADE children.
 */
export interface Migration {
  name: string;
  statements: string[];
}
