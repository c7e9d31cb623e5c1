import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { functionsBuild } from './functions-build';

function report(name: string, file: string, sources: string[]) {
  const unshippable = sources
    .map(source => source.replace(process.cwd(), '').replace(/^\//, ''))
    .filter(source => /^(dev|test)\//.test(source));
  if (unshippable.length > 0) {
    throw new Error(`The ${name} bundle holds ${unshippable.join(', ')}`);
  }
  console.log(
    `${name}: ${file}, ${(statSync(file).size / 1e6).toFixed(1)} MB from ${sources.length} modules`,
  );
}

async function bundleFunctions() {
  const options = functionsBuild('functions/src/index.ts', 'functions');
  const { metafile } = await build(options);
  report('functions', options.outfile, Object.keys(metafile.inputs));
}

function bundlePhone(platform: string) {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, { recursive: true });
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
      `--assets-dest=${folder}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  report(
    platform,
    bundle,
    JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources,
  );
}

async function main(wanted: string[]) {
  for (const target of wanted.length > 0
    ? wanted
    : ['functions', 'android', 'ios']) {
    await (target === 'functions' ? bundleFunctions() : bundlePhone(target));
  }
}

main(process.argv.slice(2));
