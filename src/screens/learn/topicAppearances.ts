import type { Article } from '@/lib/domain/learn/articles';
import { palette, type Appearance } from '@/lib/theme/appearances';

export const TOPIC_APPEARANCES: Record<Article['topic'], Appearance> = {
  emergencyFund: { icon: 'umbrella', color: palette.blue },
  debt: { icon: 'card', color: palette.amber },
  compoundGrowth: { icon: 'bar-chart', color: palette.green },
  indexFunds: { icon: 'pie-chart', color: palette.indigo },
  fees: { icon: 'receipt', color: palette.rose },
  risk: { icon: 'pulse', color: palette.orange },
  retirement: { icon: 'sunny', color: palette.yellow },
  childSavings: { icon: 'happy', color: palette.pink },
  electrical: { icon: 'flash', color: palette.amber },
  plumbing: { icon: 'water', color: palette.cyan },
  heatingAndCooling: { icon: 'thermometer', color: palette.orange },
  exterior: { icon: 'leaf', color: palette.green },
  mealPrep: { icon: 'restaurant', color: palette.orange },
  cleaning: { icon: 'sparkles', color: palette.cyan },
  kidSchedules: { icon: 'alarm', color: palette.indigo },
  savingMoney: { icon: 'wallet', color: palette.green },
  mentalLoad: { icon: 'bulb', color: palette.amber },
  selfCare: { icon: 'heart', color: palette.pink },
};
