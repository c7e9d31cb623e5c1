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
import { logFailure } from '../common/failures';
import { randomCode } from '../common/ids';
import { collection, doc, list, type Transaction } from '../common/store';
import { deliver, letterOf } from './messengers';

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
    delivery: null,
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

export async function sendInvitation(
  invitation: Invitation,
  branchName: string,
  providers: Pick<Providers, 'mail' | 'sms'>,
): Promise<IssuedCode> {
  const { code, expiresAt, name } = invitation;
  const letter = letterOf('invitation', { name, code, branch: branchName });
  const delivery = await deliver(invitation, letter, providers);
  await doc('invitations', code)
    .update({ delivery })
    .catch(error => logFailure('Noting a delivery', error));
  return { code, expiresAt, delivery };
}
