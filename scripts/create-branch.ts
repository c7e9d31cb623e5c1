import { parseArgs } from 'node:util';
import { createBranch } from '../functions/src/branch/create-branch';
import { operate } from './operator';

const FLAGS = {
  name: 'name',
  timezone: 'timezone',
  openTime: 'open',
  lateAfter: 'late-after',
  closeTime: 'close',
  currency: 'currency',
  manager: 'manager',
};

operate(
  'npm run branch:create -- --name N --timezone Asia/Seoul --open 08:00 --late-after 09:00 [--close 22:00] [--currency KRW] --manager NAME',
  async () => {
    const flags = Object.entries(FLAGS);
    const { values } = parseArgs({
      options: Object.fromEntries(
        flags.map(([, flag]) => [flag, { type: 'string' }]),
      ),
    });
    const input = Object.fromEntries(
      flags.map(([field, flag]) => [field, values[flag]]),
    );
    const { branchId, code } = await createBranch(input, Date.now()).catch(
      ({ message }: Error) => {
        throw new Error(
          flags.reduce(
            (text, [field, flag]) => text.replace(`${field}:`, `--${flag}:`),
            message,
          ),
        );
      },
    );
    return `Made branch ${branchId}. Its manager's invitation code, valid for 7 days:\n${code}`;
  },
);
