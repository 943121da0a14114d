import type { IsoDate } from '@/lib/domain/dates';
import type { MealSlot } from '@/lib/domain/mealSlots';

import type { Instant, SqlBoolean } from './columnTypes';

export interface MealTables {
  mealEntry: {
    id: string;
    date: IsoDate;
    slot: MealSlot;
    text: string | null;
    recipeId: string | null;
    servings: number | null;
  };
  groceryList: {
    id: string;
    fromDate: IsoDate;
    toDate: IsoDate;
    /** The lines that the meal plan produced, one per line, for detecting later changes to it. */
    plannedText: string;
    priceLabel: string | null;
    createdAt: Instant;
  };
  groceryItem: {
    id: string;
    listId: string;
    position: number;
    name: string;
    qty: number;
    unit: string;
    estPrice: number | null;
    hasEnteredPrice: SqlBoolean;
    checked: SqlBoolean;
    sourceKey: string | null;
  };
}
