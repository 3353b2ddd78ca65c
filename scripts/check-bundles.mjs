// Reports the size of the exported phone bundles, and fails if one holds a module from dev/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

for (const platform of ['ios', 'android']) {
  const directory = `apps/mobile/dist/_expo/static/js/${platform}`;
  const mapPath = join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const devSources = sources.filter(
    (path) => /(^|\/)dev\//.test(path) && !path.includes('node_modules'),
  );
  const megabytes = (statSync(mapPath.replace(/\.map$/, '')).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules`);
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
}
