import { tsImport } from 'tsx/esm/api';

/** Migrates one template database. Each test file clones it. */
export default async function createTemplateDatabase() {
  const { createMigratedDatabase } = await tsImport('./template-database.ts', import.meta.url);
  globalThis.templateDatabase = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_NAME = globalThis.templateDatabase.name;
}
