export default function dropMigratedDatabase() {
  return globalThis.migratedDatabase.drop();
}
