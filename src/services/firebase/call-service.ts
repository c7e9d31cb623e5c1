import { getFunctions, httpsCallable } from 'firebase/functions';
import {
  FUNCTIONS_REGION,
  type CallInput,
  type CallName,
  type CallOutput,
} from '../../../domain/calls';
import { rethrowAsRefusal } from './errors';

export async function call<N extends CallName>(name: N, input: CallInput<N>) {
  const callable = httpsCallable<CallInput<N>, CallOutput<N>>(
    getFunctions(undefined, FUNCTIONS_REGION),
    name,
  );
  const { data } = await callable(input).catch(rethrowAsRefusal);
  return data;
}
