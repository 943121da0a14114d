export function BudgetCard() {
  return null;
}
