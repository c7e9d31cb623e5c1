import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFETIME,
} from '../../../domain/auth/credentials';
import type {
  Contact,
  Invitation,
  IssuedCode,
} from '../../../domain/auth/model';
import type { Providers } from '../common/context';
import { randomCode } from '../common/ids';
import { collection, doc, list, type Transaction } from '../common/store';
import { deliver } from './messengers';

export type Invitee = Contact &
  Pick<Invitation, 'role' | 'name' | 'branchId' | 'studentId' | 'memberId'> & {
    manager?: boolean;
  };

export interface Issuer {
  id: string | null;
  name: string;
}

export const OPERATOR: Issuer = { id: null, name: 'Seatglow' };

export function issueInvitation(
  tx: Transaction,
  invitee: Invitee,
  issuer: Issuer,
  now: number,
) {
  const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
  const invitation: Invitation = {
    manager: false,
    ...invitee,
    id: code,
    code,
    issuedBy: issuer.id,
    issuedByName: issuer.name,
    expiresAt: now + CODE_LIFETIME,
    usedBy: null,
    claimedAt: null,
  };
  tx.create(doc('invitations', code), invitation);
  return invitation;
}

export const unusedInvitations = (
  field: 'studentId' | 'memberId' | 'issuedBy' | 'branchId',
  value: string,
  tx?: Transaction,
) =>
  list(
    collection('invitations')
      .where(field, '==', value)
      .where('usedBy', '==', null),
    tx,
  );

export function cancelInvitations(tx: Transaction, invitations: Invitation[]) {
  invitations.forEach(({ code }) => tx.delete(doc('invitations', code)));
}

/** The invitee has no account yet, and so no language: the letter has both. */
export async function sendInvitation(
  invitation: Invitation,
  branchName: string,
  providers: Pick<Providers, 'mail' | 'sms'>,
): Promise<IssuedCode> {
  const { code, expiresAt, name } = invitation;
  const letter = {
    subject: 'Seatglow 초대 코드 · Your Seatglow invitation',
    text: [
      `${name} 님, ${branchName}에서 Seatglow에 초대했습니다. 7일 안에 앱에서 초대 코드 ${code}을(를) 입력해 주세요.`,
      `${name}, ${branchName} invites you to Seatglow. Enter the code ${code} in the app within 7 days.`,
    ].join('\n\n'),
  };
  return {
    code,
    expiresAt,
    delivery: await deliver(invitation, letter, providers),
  };
}
