export { BillsDueSoon as BillsDueSection } from '@/screens/budget/BillsDueSoon';
