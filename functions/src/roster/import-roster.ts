import { compact, difference, pick, uniq } from 'es-toolkit';
import { wasSent } from '../../../domain/auth/model';
import { branchDateAt } from '../../../domain/branch/hours';
import type { RowVerdict } from '../../../domain/branch/roster';
import { refuseUnless } from '../../../domain/common/refusal';
import { countHeldEvents } from '../attendance/record-events';
import { contactFrom } from '../auth/contact';
import {
  cancelInvitations,
  issueInvitation,
  sendInvitation,
} from '../auth/invitations';
import { writeEnrollment } from '../branch/enroll';
import { branchOf } from '../branch/lookups';
import type { Handler } from '../common/context';
import { eachDespiteFailures } from '../common/each';
import { newId, transact } from '../common/store';
import { matchEntries, verdictOn } from './match-entries';

export const previewRoster: Handler<'previewRoster'> = async (
  file,
  { caller, now },
) => {
  // The spreadsheet libraries load on first use, so that no other function waits for them.
  const { readRoster } = await import('./read-roster');
  const { rows, unusedColumns } = await readRoster(file);
  const matches = await matchEntries(
    caller.branchId,
    compact(rows.map(({ entry }) => entry)),
    now,
  );
  return {
    unusedColumns,
    rows: rows.map(({ refusal, entry, ...row }) => {
      const verdict: RowVerdict = refusal
        ? verdictOn(refusal)
        : matches.shift()!.verdict;
      return {
        ...row,
        verdict,
        entry: verdict.result === 'problem' ? null : entry,
      };
    }),
  };
};

export const importRoster: Handler<'importRoster'> = async (input, context) => {
  const { caller, now, providers } = context;
  const entries = input.entries.map(entry => ({
    ...entry,
    ...contactFrom(entry),
    parents: entry.parents.map(parent => ({
      ...parent,
      ...contactFrom(parent),
    })),
  }));
  const places = entries.flatMap(({ badge, seat }) =>
    compact([`badge ${badge}`, seat]),
  );
  refuseUnless(uniq(places).length === places.length, 'invalid', {
    field: 'entries',
  });
  const branch = await branchOf(caller);

  const { verdicts, toSend } = await transact(async tx => {
    const matches = await matchEntries(branch.id, entries, now, tx);
    const invitations = matches
      .filter(({ verdict }) => verdict.result !== 'problem')
      .flatMap(({ entry, student, badge, seat, codes, earlier }) => {
        const id = student?.id ?? newId();
        const enrollment = {
          id,
          name: entry.name,
          enrolledOn: branchDateAt(branch, now),
          homeroomTeacherId: null,
          badge,
          seat,
          contact: pick(entry, ['email', 'phone']),
        };
        const replaced = codes.flatMap(({ replaces }) => replaces);
        cancelInvitations(tx, replaced);
        return [
          // An interrupted import may have stored codes that never went out.
          ...difference(earlier, replaced).filter(
            ({ usedBy, delivery, expiresAt }) =>
              !usedBy && now < expiresAt && (delivery ?? 'failed') === 'failed',
          ),
          ...(student
            ? []
            : [writeEnrollment(tx, branch, enrollment, context)]),
          ...codes
            .filter(({ person }) => student || person.role === 'parent')
            .map(({ person }) =>
              issueInvitation(
                tx,
                {
                  ...person,
                  branchId: branch.id,
                  studentId: id,
                  memberId: person.role === 'student' ? id : newId(),
                },
                caller,
                now,
              ),
            ),
        ];
      });
    return {
      verdicts: matches.map(({ verdict }) => verdict),
      toSend: invitations,
    };
  });

  let codesSent = 0;
  await Promise.all([
    countHeldEvents(
      branch,
      entries.map(({ badge }) => badge),
      now,
    ),
    eachDespiteFailures(
      'Sending a code',
      // A failure is logged with its item's id, and an invitation's id is its code.
      toSend.map(invitation => ({ invitation })),
      async ({ invitation }) => {
        const { delivery } = await sendInvitation(
          invitation,
          branch.name,
          providers,
        );
        codesSent += Number(wasSent(delivery));
      },
    ),
  ]);
  return { verdicts, codesSent, codesUnsent: toSend.length - codesSent };
};
