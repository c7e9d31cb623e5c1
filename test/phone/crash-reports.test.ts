import * as Sentry from '@sentry/react-native';
import {
  reportCrash,
  startCrashReports,
} from '../../src/device/phone/crash-reports';
import { parent, student } from './support/records';

const mockSend = jest.fn(async () => ({}));

// Sentry's own code makes the reports, and only their way out is replaced.
jest.mock('@sentry/react-native', () => {
  const real = jest.requireActual('@sentry/react-native');
  return {
    ...real,
    init: options =>
      real.init({
        ...options,
        enableNative: false,
        // This one would ask Metro for source maps.
        integrations: all =>
          all.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: mockSend, flush: async () => true }),
      }),
  };
});

// Sentry's own timers would keep the runner alive.
jest.useFakeTimers({ advanceTimers: true });

test('nothing is reported without a DSN', () => {
  startCrashReports('');
  reportCrash(new Error('unheard'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report has the kind and place of a crash, and no names, contacts or message text', async () => {
  const text = `${student.name} is ill\nCall ${parent.phone} or ${parent.email}\nSee https://clinic.invalid/minjun`;
  startCrashReports('https://key@sentry.invalid/1');
  Sentry.setUser({ email: parent.email });
  Sentry.setContext('device', { name: `${parent.name}'s phone`, model: 'S24' });
  Sentry.addBreadcrumb({ message: text });

  reportCrash(new TypeError(text, { cause: new Error(text) }));
  reportCrash({ sender: parent, text });
  reportCrash(text);
  await Sentry.flush();

  const sent = JSON.stringify(mockSend.mock.calls);
  expect(sent).not.toMatch(/minjun|jiyoung|821055550100|is ill|clinic/i);
  expect(sent).toContain('"type":"TypeError"');
  expect(sent).toContain('"lineno"');
  expect(sent).toContain('"model":"S24"');
});
