// Fails if a phone bundle in dist/phone was built from any file in dev/, test/ or e2e/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/phone/_expo/static/js';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\/|^\/?src\/.*\.test\./;

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8'));
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`${platform} source map must list src/App.tsx relative to the project root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/ or test/`);
}
