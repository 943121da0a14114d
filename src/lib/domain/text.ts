import { z } from 'zod';

/** Returns `text` in the form that searches compare: lowercase, unaccented, single-spaced. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Keep it to ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}
