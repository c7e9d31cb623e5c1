import { useMutation } from '@tanstack/react-query';
import type { CallInput, CallName, CallOutput } from '../../../domain/calls';
import { showToast } from '../../components';
import { useWords } from '../../i18n';
import { call } from '../../services';

/** Something that a button does. A failure shows as a toast. */
export function useAction<Output, Input = void>(
  act: (input: Input) => Promise<Output>,
  onDone?: (output: Output, input: Input) => void,
) {
  const { failure } = useWords();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: Input) => act(input),
    onSuccess: (output, input) => onDone?.(output, input),
    onError: error => showToast(failure(error), 'error'),
  });
  return {
    run: (input: Input) => mutate(input),
    busy: isPending,
    running: isPending ? variables : undefined,
  };
}

export const useCall = <N extends CallName>(
  name: N,
  onDone?: (output: CallOutput<N>, input: CallInput<N>) => void,
) => useAction((input: CallInput<N>) => call(name, input), onDone);
