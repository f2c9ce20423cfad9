import { join } from 'node:path';
import { installChromiumIfMissing } from './chromium.js';
import { EXPO_ENV, ROOT, run } from './run.js';

installChromiumIfMissing();
run('npx', ['vitest', 'run']);
run('npx', ['jest'], { cwd: join(ROOT, 'app'), env: EXPO_ENV });
run('npx', ['playwright', 'test']);
