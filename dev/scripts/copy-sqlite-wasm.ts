// Metro cannot bundle sqlite-wasm, so the worker imports it from public/sqlite, which git ignores.
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const sourceDirectory = dirname(fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')));
cpSync(sourceDirectory, join(import.meta.dirname, '../public/sqlite'), { recursive: true });
