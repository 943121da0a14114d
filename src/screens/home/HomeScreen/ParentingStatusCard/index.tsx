export function ParentingStatusCard() {
  return null;
}
