import { useEffect, useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import type { User } from '../../../domain/auth/model';
import { SECOND } from '../../../domain/common/calendar';
import { isRefusal } from '../../../domain/common/refusal';
import { memberChanged, signInExpired } from '../../redux';
import { memberFeed, watchNetwork, watchSignIn } from '../../services';
import { OfflineContext } from '../data/useOffline';
import { MemberContext } from './useSession';

/** A connection that takes longer than this counts as none. */
const PATIENCE = 1.5 * SECOND;

/** Follows the member's own document, and says whether the server has gone quiet. */
function useMemberWatch(memberId: string) {
  const dispatch = useDispatch();
  const [heard, setHeard] = useState(false);
  const [unreachable, setUnreachable] = useState(false);

  useEffect(
    () => watchSignIn(uid => uid !== memberId && dispatch(signInExpired())),
    [memberId, dispatch],
  );

  useEffect(
    () =>
      memberFeed(memberId).listen({
        next(member) {
          setHeard(true);
          dispatch(member ? memberChanged(member) : signInExpired());
        },
        stale: () => setHeard(false),
        fail: error =>
          isRefusal(error, 'forbidden') && dispatch(signInExpired()),
      }),
    [memberId, dispatch],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setUnreachable(!heard),
      heard ? 0 : PATIENCE,
    );
    return () => clearTimeout(timer);
  }, [heard]);

  return unreachable;
}

export function MemberSession({
  member,
  children,
}: {
  member: User;
  children: ReactNode;
}) {
  const [connected, setConnected] = useState(true);
  useEffect(() => watchNetwork(setConnected), []);
  const unreachable = useMemberWatch(member.id);
  return (
    <MemberContext value={member}>
      <OfflineContext value={!connected || unreachable}>
        {children}
      </OfflineContext>
    </MemberContext>
  );
}
