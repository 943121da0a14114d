import type Ionicons from '@expo/vector-icons/Ionicons';

import type { CategoryId } from '@/lib/domain/categories';
import type { MealSlot } from '@/lib/domain/mealSlots';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Appearance {
  icon: IconName;
  color: string;
}

/** Decorative colors for icons and charts. They are not legible as text in the light theme. */
export const palette = {
  green: '#22c55e',
  lime: '#84cc16',
  teal: '#14b8a6',
  cyan: '#06b6d4',
  blue: '#3b82f6',
  indigo: '#818cf8',
  purple: '#a855f7',
  fuchsia: '#d946ef',
  pink: '#ec4899',
  rose: '#fb7185',
  red: '#ef4444',
  orange: '#f97316',
  amber: '#f59e0b',
  yellow: '#eab308',
  slate: '#8b95a9',
};

export const CATEGORY_APPEARANCES: Record<CategoryId, Appearance> = {
  groceries: { icon: 'cart', color: palette.green },
  diningOut: { icon: 'fast-food', color: palette.orange },
  kids: { icon: 'happy', color: palette.pink },
  childcare: { icon: 'people', color: palette.purple },
  education: { icon: 'school', color: palette.blue },
  housing: { icon: 'home', color: palette.indigo },
  utilities: { icon: 'flash', color: palette.yellow },
  transportation: { icon: 'car', color: palette.cyan },
  health: { icon: 'medkit', color: palette.red },
  insurance: { icon: 'shield-checkmark', color: palette.teal },
  clothing: { icon: 'shirt', color: palette.fuchsia },
  debtPayments: { icon: 'card', color: palette.amber },
  entertainment: { icon: 'film', color: palette.lime },
  personalCare: { icon: 'flower', color: palette.rose },
  other: { icon: 'ellipsis-horizontal', color: palette.slate },
};

export const MEAL_SLOT_APPEARANCES: Record<MealSlot, Appearance> = {
  breakfast: { icon: 'sunny', color: palette.amber },
  lunch: { icon: 'restaurant', color: palette.green },
  dinner: { icon: 'moon', color: palette.indigo },
  snack: { icon: 'nutrition', color: palette.pink },
};

const PERSON_COLORS = ['#c4b5fd', '#f9a8d4', '#7dd3fc', '#86efac', '#fcd34d', '#fdba74'] as const;

export function getPersonColor(colorIndex: number): string {
  return PERSON_COLORS[colorIndex % PERSON_COLORS.length] ?? PERSON_COLORS[0];
}
