import { codeOf, Refusal, type Reason } from '../../../domain/common/refusal';

const CANCELLED = ['E_PICKER_CANCELLED', 'OPERATION_CANCELED'];

const REASONS: Record<string, Reason> = {
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  E_NO_LIBRARY_PERMISSION: 'photosDenied',
  UNABLE_TO_OPEN_FILE_TYPE: 'noViewer',
};

/** Null when the member backed out of a system screen. Any other error is thrown, as a refusal if it has words. */
export function nullIfCancelled(error: unknown) {
  const code = String(codeOf(error));
  if (CANCELLED.includes(code)) {
    return null;
  }
  throw REASONS[code] ? new Refusal(REASONS[code]) : error;
}
