import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import type { Platform } from './phone';
import { run } from './tools';

interface ReactNativeLinks {
  dependencies: Record<
    string,
    { platforms: Partial<Record<Platform, object | null>> }
  >;
}

interface ExpoLinks {
  modules: { packageName: string }[];
}

/** Asks the tool that settings.gradle and the Podfile ask. */
const ask = <Answer>(command: string, platform: string): Answer =>
  JSON.parse(
    run('npx', [
      'expo-modules-autolinking',
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );

const hasNativeCode = (name: string) =>
  readdirSync(`node_modules/${name}`).some(entry =>
    /^(android|ios|apple|.*\.podspec)$/.test(entry),
  );

export function checkAutolinking(platform: Platform) {
  const libraries = ask<ReactNativeLinks>(
    'react-native-config',
    platform,
  ).dependencies;
  const { modules } = ask<ExpoLinks>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const native = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const unlinked = native.filter(
    name =>
      !libraries[name]?.platforms[platform] &&
      !modules.some(({ packageName }) => packageName === name),
  );
  if (unlinked.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`${platform}: all ${native.length} native libraries autolink`);
}
