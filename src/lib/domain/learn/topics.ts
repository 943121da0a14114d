import type { Article } from './articles';

export const TOPIC_NAMES: Record<Article['topic'], string> = {
  emergencyFund: 'Emergency fund',
  debt: 'Debt',
  compoundGrowth: 'Compound growth',
  indexFunds: 'Index funds',
  fees: 'Fees',
  risk: 'Risk',
  retirement: 'Retirement',
  childSavings: 'Saving for a child',
  electrical: 'Electrical',
  plumbing: 'Plumbing',
  heatingAndCooling: 'Heating and cooling',
  exterior: 'Exterior',
  mealPrep: 'Meal prep',
  cleaning: 'Cleaning routines',
  kidSchedules: 'Kid schedules',
  savingMoney: 'Saving money',
  mentalLoad: 'Mental load',
  selfCare: 'Self-care',
};
