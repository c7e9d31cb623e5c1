import { parseArgs } from 'node:util';
import { operatorResetCode } from '../functions/src/auth/reset';
import { operate } from './operator';

operate('npm run member:reset -- --login ID_OR_EMAIL', async () => {
  const { values } = parseArgs({ options: { login: { type: 'string' } } });
  return `A code for "Forgot password?", valid for 15 minutes:\n${await operatorResetCode(values, Date.now())}`;
});
