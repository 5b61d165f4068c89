/** The fields in which the storage and file libraries say what went wrong. */
interface DeviceError {
  name?: unknown;
  code?: unknown;
  message?: unknown;
  userInfo?: { ExceptionReason?: unknown } | null;
  cause?: unknown;
}

// Codes, and wording that the systems never translate.
const SIGNS = [
  // SQLite, under the key-value store.
  'database or disk is full',
  // ENOSPC, from writing a file on either platform.
  'No space left on device',
  // NSFileWriteOutOfSpaceError, from making a folder on iOS.
  'NSCocoaErrorDomain:640',
  // Browsers.
  'QuotaExceededError',
];

const saysFull = ({ name, code, message, userInfo }: DeviceError) =>
  [name, code, message, userInfo?.ExceptionReason].some(
    field => typeof field === 'string' && SIGNS.some(sign => field.includes(sign))
  );

export function isDiskFull(error: unknown): boolean {
  // A set, so that causes which lead back to each other are each visited once.
  const chain = new Set([error]);
  for (const link of chain) {
    if (typeof link !== 'object' || link === null) continue;
    if (saysFull(link)) return true;
    chain.add((link as DeviceError).cause);
  }
  return false;
}
