import type { RecordInserter } from './sampleContext';

export const insertRecipeRecords: RecordInserter = () => Promise.resolve();
