export function listHabitChecks(app) {
  return app.read((connection) => connection.selectFrom('habitCheck').selectAll().orderBy('date').execute());
}
