/** An expected failure. `code` is stable, and selects the text that the parent sees. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export interface ErrorSummary {
  code: string;
  message: string;
}

const DISK_FULL_PATTERN = /database or disk is full|ENOSPC|no space left/i;

/** Returns the serializable form of a thrown value. */
export function summarizeError(error: unknown): ErrorSummary {
  const { code, message } = Object(error) as Partial<ErrorSummary>;
  const description = message ?? String(error);
  // expo-sqlite reports every SQLite failure under one code, so only the message tells them apart.
  if (DISK_FULL_PATTERN.test(description)) return { code: 'storageFull', message: description };
  return { code: code ?? 'unexpected', message: description };
}

export function getWriteErrorMessage(error: unknown): string {
  return summarizeError(error).code === 'storageFull'
    ? 'Your phone is out of storage. Free up some space and try again.'
    : 'That didn’t go through, and nothing was changed. Please try again.';
}
