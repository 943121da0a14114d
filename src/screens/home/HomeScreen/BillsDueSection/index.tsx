export function BillsDueSection() {
  return null;
}
