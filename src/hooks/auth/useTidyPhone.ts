import { difference } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../../device';
import { usePhoneState } from '../../redux';
import { forgetSignIn } from '../../services';

/** Removes files and notifications from the phone once nothing needs them. */
export function useTidyPhone() {
  const { keptFiles, documents, notifications, reportCrash } = useDevice();
  const nobody = usePhoneState(({ session }) => session.member === null);
  const needed = usePhoneState(
    ({ outbox }) => outbox.messages.flatMap(({ id, file }) => (file ? id : [])),
    shallowEqual,
  );
  const kept = useRef<Promise<string[]>>(null);

  useEffect(() => {
    (kept.current ?? keptFiles.list())
      .then(ids => Promise.all(difference(ids, needed).map(keptFiles.remove)))
      .catch(reportCrash);
    kept.current = Promise.resolve(needed);
  }, [needed, keptFiles, reportCrash]);

  useEffect(() => {
    if (nobody) {
      // This also clears a sign-in that the iOS keychain kept through a reinstall.
      Promise.all([
        forgetSignIn(),
        documents.forget(),
        notifications.clear(),
      ]).catch(reportCrash);
    }
  }, [nobody, documents, notifications, reportCrash]);
}
