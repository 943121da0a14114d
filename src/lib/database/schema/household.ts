import type { SqlBoolean } from './columnTypes';

export interface HouseholdTables {
  household: { id: 1; amountFractionDigits: number };
  person: { id: string; name: string; isSelf: SqlBoolean; colorIndex: number };
}
