import { z } from 'zod';

import { normalizeSearchText } from '../text';

// A bullet, a checkbox, or a number such as "1." or "Step 2:". "1.5" and "1 cup" are quantities.
const LIST_MARKER =
  /^(?:[-*+>·•‣⁃–—\u25a0-\u27bf\ufe0f\s]|\[[ x]?\])*(?:(?:step\s*)?\d{1,2}[.):](?:\s+|$))?/i;

/** Returns the non-empty lines of `text`, single-spaced and without their list markers. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) =>
      line
        .replace(/[\s\u200b]+/g, ' ')
        .replace(LIST_MARKER, '')
        .trim(),
    )
    .filter(Boolean);
}

export function splitCommaList(text: string): string[] {
  return text
    .split(/[,;，、،\n]/)
    .map((entry) => entry.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Keeps the first of the entries that differ only in case or accents. */
export function removeDuplicates(entries: readonly string[]): string[] {
  const keys = entries.map(normalizeSearchText);
  return entries.filter((entry, index) => keys.indexOf(normalizeSearchText(entry)) === index);
}

interface ListLimits {
  maxCount: number;
  maxLength: number;
  /** What the parent calls one entry, such as "step". */
  entryName: string;
}

/** Reports its issues on the list, which a form shows as one field. */
export function createTextListSchema({ maxCount, maxLength, entryName }: ListLimits) {
  return z
    .array(z.string())
    .max(maxCount, `Keep the list to ${maxCount} or fewer.`)
    .refine(
      (entries) => entries.every((entry) => entry.length <= maxLength),
      `Keep each ${entryName} to ${maxLength} characters or fewer.`,
    );
}
