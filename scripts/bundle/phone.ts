import { mkdirSync, readFileSync } from 'node:fs';
import { checkShippable, run, sizeOf } from './tools';

export type Platform = 'android' | 'ios';

const HERMESC: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
};

/** Victory is some thirty packages, and each that is on another version brings a core of its own. */
function checkOneVictory(sources: string[]) {
  const nested = sources.find(source =>
    /\/victory[a-z-]*\/node_modules\/victory-core\//.test(source),
  );
  if (nested) {
    throw new Error(
      `Lock every victory package at victory-native's version: the bundle holds ${nested}`,
    );
  }
}

function compile(platform: Platform, bundle: string) {
  const host = `${process.platform} ${process.arch}`;
  if (!HERMESC[host]) {
    console.warn(
      `${platform}: not compiled, as npm has no hermesc for ${host}`,
    );
    return;
  }
  const bytecode = `${bundle}.hbc`;
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[host]}`, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecode}`,
    bundle,
  ]);
  console.log(`${platform}: ${bytecode}, ${sizeOf(bytecode)}`);
}

export function bundlePhone(platform: Platform) {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, { recursive: true });
  run('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  checkShippable(platform, sources);
  checkOneVictory(sources);
  console.log(
    `${platform}: ${bundle}, ${sizeOf(bundle)} from ${sources.length} modules`,
  );
  compile(platform, bundle);
}
