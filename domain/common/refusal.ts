/** Every reason for which a request is refused, with its callable status. */
export const REFUSALS = {
  signedOut: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid: 'invalid-argument',
  notFound: 'not-found',
  offline: 'unavailable',
  tooManyTries: 'resource-exhausted',

  wrongPassword: 'permission-denied',
  notYourPassword: 'permission-denied',
  notMember: 'permission-denied',
  codeUnknown: 'not-found',
  codeUsed: 'failed-precondition',
  codeExpired: 'failed-precondition',
  codeNotForParent: 'failed-precondition',
  alreadyLinked: 'already-exists',
  alreadyJoined: 'failed-precondition',
  loginTaken: 'already-exists',
  badgeTaken: 'already-exists',
  seatTaken: 'already-exists',
  nameTaken: 'already-exists',
  badPhone: 'invalid-argument',
  noSuchTeacher: 'not-found',
  timeNeeded: 'invalid-argument',
  timeOrder: 'invalid-argument',
  futureTime: 'invalid-argument',
  afterClosing: 'invalid-argument',
  overlap: 'failed-precondition',
  dayChanged: 'failed-precondition',
  notEnrolledThen: 'failed-precondition',
  overLimit: 'failed-precondition',
  cannotChat: 'permission-denied',
  childNotJoined: 'failed-precondition',
  fileType: 'invalid-argument',
  fileEmpty: 'invalid-argument',
  fileTooLarge: 'invalid-argument',
  mediaNotSetUp: 'failed-precondition',
  noViewer: 'failed-precondition',
  cameraDenied: 'permission-denied',
  photosDenied: 'permission-denied',
  photoAsFile: 'invalid-argument',
  pastDate: 'failed-precondition',
  closedThen: 'failed-precondition',
  deadlineAfterMeal: 'invalid-argument',
  deadlineInPast: 'invalid-argument',
  noMenu: 'failed-precondition',
  deadlinePassed: 'failed-precondition',
  priceChanged: 'failed-precondition',
  alreadyOrdered: 'already-exists',
  paymentUnderWay: 'already-exists',
  paymentsNotSetUp: 'failed-precondition',
  gatewayDown: 'unavailable',
  pastTime: 'failed-precondition',
  tooFarAhead: 'failed-precondition',
  outsideHours: 'failed-precondition',
  tooManyRequests: 'failed-precondition',
  requestChanged: 'failed-precondition',
  teacherBusy: 'failed-precondition',
  studentBusy: 'failed-precondition',
  tooLateToCancel: 'failed-precondition',
  resetCodeWrong: 'permission-denied',
  codesNotSetUp: 'failed-precondition',
  notJoined: 'failed-precondition',
  lastManager: 'failed-precondition',
  transferPending: 'failed-precondition',
  notConfirmed: 'cancelled',
  notRemoved: 'failed-precondition',
  seatChanged: 'failed-precondition',
  badgeWasOthers: 'failed-precondition',
  rosterType: 'invalid-argument',
  rosterUnreadable: 'invalid-argument',
  rosterUnpacked: 'invalid-argument',
  rosterRows: 'invalid-argument',
  rosterHeadings: 'invalid-argument',
  rosterTwoColumns: 'invalid-argument',
  rosterTwoSheets: 'invalid-argument',
  rosterParents: 'invalid-argument',
  rosterWhoseContact: 'invalid-argument',
  knownByOtherBadge: 'already-exists',
  formerStudent: 'failed-precondition',
  rosterQuote: 'invalid-argument',
  cellMissing: 'invalid-argument',
  cellInvalid: 'invalid-argument',
  cellNotText: 'invalid-argument',
  cellGarbled: 'invalid-argument',
  cellRepeated: 'invalid-argument',
} as const;

export type Reason = keyof typeof REFUSALS;

/** Values for the reason's sentence. `field` names the input at fault. */
export type RefusalFacts = { field?: string } & Record<
  string,
  string | number | undefined
>;

export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    readonly facts: RefusalFacts = {},
    message: string = reason,
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, ...reasons: Reason[]) =>
  error instanceof Refusal && reasons.includes(error.reason);

export function refuseUnless(
  condition: unknown,
  reason: Reason,
  facts?: RefusalFacts,
): asserts condition {
  if (!condition) {
    throw new Refusal(reason, facts);
  }
}

/** The `code` that Firebase's SDKs and native modules put on their errors. */
export const codeOf = (error: unknown) =>
  (error as { code?: string | number } | null)?.code;
