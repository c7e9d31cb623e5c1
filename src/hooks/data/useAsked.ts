import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { CallInput, CallName, CallOutput } from '../../../domain/calls';
import { call } from '../../services';
import type { Live } from './useLive';
import { useOffline } from './useOffline';

/** What a callable that only reads gives. It is asked again each time the screen comes into view. */
export function useAsked<N extends CallName>(
  name: N,
  input: CallInput<N>,
): Live<CallOutput<N>> {
  const offline = useOffline();
  const { data, error, refetch } = useQuery({
    queryKey: [name, input],
    queryFn: () => call(name, input),
    enabled: useIsFocused() && !offline,
  });
  return { data, error, offline, staleSince: null, retry: () => refetch() };
}
