export function TodayTasksSection() {
  return null;
}
