import { uniqBy } from 'es-toolkit';

export type Role = 'student' | 'parent' | 'teacher';

export interface Contact {
  email: string | null;
  /** E.164. */
  phone: string | null;
}

/** A member. The id is also their Firebase Auth uid. */
export interface User extends Contact {
  id: string;
  role: Role;
  name: string;
  branchId: string;
  /** Every branch that the member belongs to; a parent has each child's. */
  branchIds: string[];
  /** The branches that a parent's children have left. The app needs their hours to show the past. */
  formerBranchIds: string[];
  /** Whose records they may read as family: a student's own, a parent's children's. */
  studentIds: string[];
  manager: boolean;
  /** False once the branch has removed the member. */
  active: boolean;
  /** The ID or e-mail that they sign in with; null while they have no sign-in. */
  login: string | null;
  /** Sign-ins older than this, in epoch seconds, are refused. */
  validSince: number;
  createdAt: number;
}

/** Whether they are a member with a sign-in. */
export const isJoined = (user: Pick<User, 'active' | 'login'>) =>
  user.active && user.login !== null;

export interface ParentLink {
  id: string;
  parentId: string;
  parentName: string;
  studentId: string;
  branchId: string;
  invitedByName: string;
  createdAt: number;
}

export const parentLinkId = (parentId: string, studentId: string) =>
  `${parentId}_${studentId}`;

/** Stored under its code. */
export interface Invitation extends Contact {
  id: string;
  code: string;
  role: Role;
  manager: boolean;
  name: string;
  branchId: string;
  studentId: string | null;
  /** The uid that the new account gets. It names the invitation without showing its code. */
  memberId: string;
  /** Null when an operator issued it. */
  issuedBy: string | null;
  issuedByName: string;
  expiresAt: number;
  /** Null until sending has been tried. */
  delivery: Delivery | null;
  usedBy: string | null;
  /** Set while one redemption is making its account. */
  claimedAt: number | null;
}

/** An unused invitation as teachers see it. Only its issuer gets the code. */
export type OpenInvitation = Contact &
  Pick<
    Invitation,
    | 'memberId'
    | 'role'
    | 'name'
    | 'studentId'
    | 'issuedByName'
    | 'expiresAt'
    | 'delivery'
  > & { code: string | null };

/** Reserves an ID or e-mail for one member. */
export interface Login {
  id: string;
  userId: string;
  authEmail: string;
}

export interface ResetCode {
  id: string;
  /** Null when the login that asked for it is nobody's. */
  userId: string | null;
  code: string;
  /** The manager who issued it, if one did. */
  issuedBy: string | null;
  /** It has yet to go to the member's e-mail or phone. */
  unsent: boolean;
  expiresAt: number;
}

export interface Attempts {
  id: string;
  count: number;
  expiresAt: number;
}

/** How a code reached its owner. Otherwise the issuer shares it by hand. */
export type Delivery = 'email' | 'sms' | 'noContact' | 'notSetUp' | 'failed';

export const wasSent = (delivery: Delivery | null) =>
  delivery === 'email' || delivery === 'sms';

export interface IssuedCode {
  code: string;
  expiresAt: number;
  delivery: Delivery;
}

/** Someone who has not joined, with their unused invitation if they have one. */
export type Newcomer = Contact &
  Pick<OpenInvitation, 'memberId' | 'name' | 'role'> &
  Partial<OpenInvitation>;

export const newcomersAmong = (
  members: User[],
  invitations: OpenInvitation[],
): Newcomer[] =>
  uniqBy(
    [
      ...invitations,
      ...members
        .filter(({ login }) => !login)
        .map(({ id, name, role, email, phone }) => ({
          memberId: id,
          name,
          role,
          email,
          phone,
        })),
    ],
    ({ memberId }) => memberId,
  );
