import { Banner } from '@/components/Banner';

/** Names the meals that add nothing to a grocery list, such as quick-logged ones. */
export function OmittedMealsNote({ titles }: { titles: string[] }) {
  if (titles.length === 0) return null;
  return <Banner tone="info" title="Left out: no ingredients to add" message={titles.join(', ')} />;
}
