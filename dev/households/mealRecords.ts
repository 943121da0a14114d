import type { RecordInserter } from './sampleContext';

export const insertMealRecords: RecordInserter = () => Promise.resolve();
