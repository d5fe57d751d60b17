import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Each bundle's folder, and a source that it must hold for its source map to count as read. */
const BUNDLES = {
  'app/_expo/static/js/ios': 'index.tsx',
  'app/_expo/static/js/android': 'index.tsx',
  'app/_expo/static/js/web': 'index.tsx',
  server: 'server/main.ts',
};

function sourcesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => (JSON.parse(readFileSync(path.join(folder, name), 'utf8')) as { sources: string[] }).sources,
    )
    .map((source) => source.replace(/^(\.\.\/|\/)+/, ''));
}

/** Proves from the source maps that no release bundle holds anything from `dev/` or `test/`. */
export function checkBundles(dist: string): void {
  for (const [folder, entry] of Object.entries(BUNDLES)) {
    const sources = sourcesIn(path.join(dist, folder));
    if (!sources.includes(entry)) throw new Error(`The source maps in ${folder} do not list ${entry}`);
    const strays = sources.filter((source) => /^(dev|test)\//.test(source));
    if (strays.length > 0) throw new Error(`${folder} holds ${strays.join(', ')}`);
  }
}
