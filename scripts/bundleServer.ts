import { buildSync } from 'esbuild';

/** Writes `<entry>.cjs`, a single file that plain `node` runs, with its source map. */
export function bundleServer(entry: 'main' | 'check', outdir: string): void {
  buildSync({
    entryPoints: [`server/${entry}.ts`],
    outdir,
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  });
}
