import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSoundFiles } from './sounds/soundFiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, wav] of createSoundFiles()) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), wav);
  console.log(`${fileName}: ${wav.length} bytes`);
}
