import { line } from '../common/fields';

export const badgeNumber = line(32);
export const seatLabel = line(12).toUpperCase();
