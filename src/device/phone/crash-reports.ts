import * as Sentry from '@sentry/react-native';

/** Keeps where a crash happened and its kind, and drops all that could quote a member. */
export function withoutPersonalData(
  event: Sentry.ErrorEvent,
): Sentry.ErrorEvent {
  return {
    ...event,
    message: undefined,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: undefined,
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
