import {deepStrictEqual} from 'node:assert';
import {readFileSync, statSync} from 'node:fs';

const DEV_ONLY_SOURCE = /^\/(dev|test|server)\/|\/node_modules\/(sql\.js|html2canvas-pro|idb-keyval)\//;

const {fileMetadata} = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  deepStrictEqual(
    sources.filter((source) => source === '/index.ts' || DEV_ONLY_SOURCE.test(source)),
    ['/index.ts'],
  );
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/`,
  );
}
