import { pick } from 'es-toolkit';
import { useState } from 'react';
import { branchSettings, type Losses } from '../../../domain/branch/settings';
import { refuseUnless } from '../../../domain/common/refusal';
import { call } from '../../services';
import { useEdits } from '../common/useEdits';
import { useSubmitForm } from '../common/useSubmitForm';
import { useBranch, useToday } from './useScope';

/** The branch's settings. A change that takes meals or sessions from families is held in `pending` until it is confirmed. */
export function useSettingsForm(onSaved: () => void) {
  const branch = useBranch();
  const today = useToday();
  const [pending, setPending] = useState<{
    losses: Losses;
    answer(goAhead: boolean): void;
  } | null>(null);
  const initial = {
    ...pick(branch, [
      'name',
      'openTime',
      'lateAfter',
      'closeTime',
      'closedWeekdays',
    ]),
    closedDates: branch.closedDates.filter(date => date >= today),
  };
  const edited = useEdits(initial);
  const form = useSubmitForm(
    branchSettings,
    initial,
    async typed => {
      const settings = edited(typed);
      const losses = await call('previewSettings', settings);
      if (losses.meals.length + losses.sessions.length > 0) {
        const goAhead = await new Promise<boolean>(answer =>
          setPending({ losses, answer }),
        );
        setPending(null);
        refuseUnless(goAhead, 'notConfirmed');
      }
      await call('saveSettings', settings);
    },
    onSaved,
  );
  return { ...form, busy: form.busy && !pending, pending };
}
