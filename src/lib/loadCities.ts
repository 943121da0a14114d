import type { CitiesByArea } from '@/lib/domain/premium/region';

/** Evaluates the city table on first use, which keeps it out of startup. */
export function loadCities(): CitiesByArea {
  return require('@assets/cities.generated.json') as CitiesByArea;
}
