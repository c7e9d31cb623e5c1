import type { OrderStatus } from '../../../domain/meals/model';
import type { Tone } from '../../themes';

export const ORDER_TONE: Record<OrderStatus, Tone> = {
  pending: 'warning',
  paid: 'accent',
  failed: 'danger',
  cancelled: 'muted',
  refunded: 'muted',
};
