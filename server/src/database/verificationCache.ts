import { LRUCache } from 'lru-cache';
import type { Database, Verification } from './database.js';

const MAX_MEMORY_ENTRY_COUNT = 10_000;

/**
 * Stores verifications in PostgreSQL, so that instances share them. A verification never changes
 * before it expires, so a copy in memory can save the query.
 */
export function createVerificationCache({ verifications }: Database) {
  const memory = new LRUCache<string, Verification>({ max: MAX_MEMORY_ENTRY_COUNT });

  return {
    async findUnexpired(proofHash: string): Promise<Verification | undefined> {
      const copy = memory.get(proofHash);
      if (copy && copy.expiresAt > new Date()) return copy;

      const row = await verifications.findByPk(proofHash, { raw: true });
      if (!row || row.expiresAt <= new Date()) return undefined;
      memory.set(proofHash, row);
      return row;
    },

    async save(verification: Verification): Promise<void> {
      await verifications.upsert(verification);
      memory.set(verification.proofHash, verification);
    },
  };
}
