import type { RecordInserter } from './sampleContext';

export const insertTaskRecords: RecordInserter = () => Promise.resolve();
