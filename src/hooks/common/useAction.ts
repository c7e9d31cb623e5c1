import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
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

/** A callable that a button runs. A second press before the button shows as busy sends nothing. */
export function useCall<N extends CallName>(
  name: N,
  onDone?: (output: CallOutput<N>, input: CallInput<N>) => void,
) {
  const sent = useRef<CallInput<N>>(null);
  const action = useAction(
    (input: CallInput<N>) =>
      call(name, input).finally(() => (sent.current = null)),
    onDone,
  );
  return {
    ...action,
    run(input: CallInput<N>) {
      if (!isEqual(input, sent.current)) {
        sent.current = input;
        action.run(input);
      }
    },
  };
}
