import type { RecordInserter } from './sampleContext';

export const insertCoparentingRecords: RecordInserter = () => Promise.resolve();
