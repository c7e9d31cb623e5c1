import { checkAutolinking } from './autolinking';
import { bundleFunctions, checkFunctionsLoad } from './functions';
import { bundlePhone, type Platform } from './phone';

function phone(platform: Platform) {
  checkAutolinking(platform);
  bundlePhone(platform);
}

const TARGETS: Record<string, () => unknown> = {
  functions: () => bundleFunctions().then(checkFunctionsLoad),
  android: () => phone('android'),
  ios: () => phone('ios'),
};

async function main(wanted: string[]) {
  const known = Object.keys(TARGETS);
  for (const name of wanted.length > 0 ? wanted : known) {
    const target = TARGETS[name];
    if (!target) {
      throw new Error(`"${name}" is not one of ${known.join(', ')}`);
    }
    await target();
  }
}

main(process.argv.slice(2));
