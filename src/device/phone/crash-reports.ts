import * as Sentry from '@sentry/react-native';

/** Keeps where a crash happened and its kind, and drops all that could quote a member. */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: undefined,
    logentry: undefined,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    contexts: {
      ...event.contexts,
      // A phone is often named after its owner.
      device: { ...event.contexts?.device, name: undefined },
    },
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: undefined,
        stacktrace: {
          // Sentry takes any line of the error's message that holds a link or a path for a frame.
          frames: exception.stacktrace?.frames?.filter(
            ({ lineno, colno }) => lineno !== undefined && colno !== undefined,
          ),
        },
      })),
    },
  };
}

export function startCrashReports(dsn: string | undefined) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: withoutPersonalData,
    });
  }
}

export function reportCrash(error: unknown) {
  Sentry.captureException(error);
}
