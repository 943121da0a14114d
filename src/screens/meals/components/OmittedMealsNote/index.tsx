import { Banner } from '@/components/Banner';

/** Names the quick-logged meals, which have no ingredients to add to a grocery list. */
export function OmittedMealsNote({ titles }: { titles: string[] }) {
  if (titles.length === 0) return null;
  return (
    <Banner tone="info" title="Left out: meals without a recipe" message={titles.join(', ')} />
  );
}
