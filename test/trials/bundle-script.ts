import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build } from 'esbuild';

/** Bundles a TypeScript entry point for a child process. Resolves to the bundle's path. */
export async function bundleScript(entryPath: string): Promise<string> {
  const outfile = join(mkdtempSync(join(tmpdir(), 'bundle-')), 'script.cjs');
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    keepNames: true,
    platform: 'node',
    loader: { '.sql': 'text' },
  });
  return outfile;
}
