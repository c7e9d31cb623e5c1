import { range } from 'es-toolkit';

const MAX_SEATS_A_RANGE = 500;

/** "A-01" and "A-03" give. Ends that make no range, or too long a one, give nothing. */
export function seatRange({ from, to }: { from: string; to: string }) {
  const [, prefix, first] = /^(.*?)(\d+)$/.exec(from) ?? [];
  const [, samePrefix, last] = /^(.*?)(\d+)$/.exec(to) ?? [];
  const count = Number(last) - Number(first) + 1;
  if (prefix !== samePrefix || !(count >= 1 && count <= MAX_SEATS_A_RANGE)) {
    return from === to ? [from] : [];
  }
  return range(count).map(
    index =>
      prefix + String(Number(first) + index).padStart(first!.length, '0'),
  );
}
