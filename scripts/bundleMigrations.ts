// Metro cannot import .sql files, so the generated migrations are also written as one JSON module.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'lib/db/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const scripts = migrations.map((migration) => migration.sql.join(''));
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
