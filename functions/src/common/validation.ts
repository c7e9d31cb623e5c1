import { z } from 'zod';
import { Refusal } from '../../../domain/common/refusal';

/** The first thing wrong with an input, and the field that it is in. */
export function firstFault(
  { issues: [issue] }: z.ZodError,
  within: PropertyKey[] = [],
) {
  const field = z.core.toDotPath([...within, ...(issue?.path ?? [])]) || 'body';
  const problem = issue?.code === 'custom' && issue.params?.problem;
  return {
    field,
    error: `${field}: ${problem ? `Invalid ${problem}` : issue?.message}`,
  };
}

export function checked<T>(schema: z.ZodType<T>, data: unknown) {
  const parsed = schema.safeParse(data);
  if (!parsed.success) {
    const { field, error } = firstFault(parsed.error);
    throw new Refusal('invalid', { field }, error);
  }
  return parsed.data;
}
