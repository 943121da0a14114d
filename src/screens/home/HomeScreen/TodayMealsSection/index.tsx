export function TodayMealsSection() {
  return null;
}
