import {
  codeOf,
  Refusal,
  REFUSALS,
  type Reason,
  type RefusalFacts,
} from '../../../domain/common/refusal';

const REASONS: Record<string, Reason> = {
  'permission-denied': 'forbidden',
  unavailable: 'offline',
  'functions/unauthenticated': 'signedOut',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'wrongPassword',
  'auth/invalid-email': 'wrongPassword',
  'auth/user-disabled': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/too-many-requests': 'tooManyTries',
};

/** A Firebase error as the refusal that the app has words for; any other error as it is. */
export function asRefusal(error: unknown) {
  const { details } = error as {
    details?: { reason: Reason; facts: RefusalFacts };
  };
  if (details && details.reason in REFUSALS) {
    return new Refusal(details.reason, details.facts);
  }
  const reason = REASONS[codeOf(error) ?? ''];
  return reason ? new Refusal(reason) : error;
}

export function rethrowAsRefusal(error: unknown): never {
  throw asRefusal(error);
}
