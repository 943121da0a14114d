import type { RecordInserter } from './sampleContext';

export const insertBudgetRecords: RecordInserter = () => Promise.resolve();
