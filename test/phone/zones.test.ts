import { clockTimeAt, DAY } from '../../domain/common/calendar';

// The full database goes into a second copy of moment, so that the app's has only its own.
jest.resetModules();
const moment = require('moment-timezone');

const FROM = Date.UTC(2000, 0);
const TO = Date.UTC(2100, 0) - DAY;

test('every zone tells the time as the full database does (if not, run `npm run zones`)', () => {
  const names = moment.tz.names();
  const wrong = names.filter(name =>
    moment.tz
      .zone(name)
      .untils.filter(change => FROM < change && change < TO)
      .flatMap(change => [change - 1, change])
      .concat(FROM, TO)
      .some(
        at => clockTimeAt(at, name) !== moment.tz(at, name).format('HH:mm'),
      ),
  );
  expect(names.length).toBeGreaterThan(590);
  expect(wrong).toEqual([]);
});
