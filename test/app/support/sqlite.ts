import initSqlJs from 'sql.js';

/** Real SQLite in memory, behind the part of expo-sqlite's interface that the app uses. */
export async function memorySqlite() {
  const db = new (await initSqlJs()).Database();
  return {
    execAsync: async (statements) => void db.exec(statements),
    runAsync: async (statement, values) => void db.run(statement, values),
    async getAllAsync(statement, values) {
      const [{ columns, values: rows } = { columns: [], values: [] }] = db.exec(statement, values);
      return rows.map((row) =>
        Object.fromEntries(columns.map((column, position) => [column, row[position]])),
      );
    },
  };
}
