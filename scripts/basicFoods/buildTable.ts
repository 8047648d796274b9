import { writeFileSync } from 'node:fs';

import { createTable, serializeTable } from './createTable';
import { readUsdaFoods } from './usdaSource';

// Relative to the project root, which is the working directory of npm scripts.
const OUTPUT_PATH = 'services/basicFoods/table.generated.json';

const entries = createTable(readUsdaFoods());
writeFileSync(OUTPUT_PATH, serializeTable(entries));
console.log(`Wrote ${entries.length} foods to ${OUTPUT_PATH}.`);
