import type { BuildOptions } from 'esbuild';

/** One file holds the server and its libraries, less the two that Cloud Functions installs. */
export const functionsBuild = (entry: string, folder: string) =>
  ({
    entryPoints: [entry],
    outfile: `${folder}/lib/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    metafile: true,
    logLevel: 'warning',
  }) satisfies BuildOptions;
