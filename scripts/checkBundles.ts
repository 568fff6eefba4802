// Fails when an exported phone bundle holds anything from dev/ or test/.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync } from 'node:fs';

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  assert(map, `No source map in ${folder}`);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));
  assert(sources.includes('/src/Root.tsx'), 'The source map does not list paths from the project root');
  assert.deepEqual(
    sources.filter((path) => /^\/(dev|test)\/|^\/src\/.*__tests__/.test(path)),
    [],
  );
  const { size } = statSync(`${folder}/${map.replace(/\.map$/, '')}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB, with nothing from dev/ or test/`);
}
