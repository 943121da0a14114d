const EARTH_RADIUS_KM = 6371;
const MAX_CITY_DISTANCE_KM = 150;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Keyed by the text that follows a city's name, such as `OH, United States`. */
export type CitiesByArea = Record<string, [name: string, latitude: number, longitude: number][]>;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns text such as `Columbus, OH, United States`, or null when no city is within 150 km. */
export function findNearestCity(position: Coordinates, citiesByArea: CitiesByArea): string | null {
  let nearestCity: string | null = null;
  let nearestDistanceKm = MAX_CITY_DISTANCE_KM;
  for (const [area, cities] of Object.entries(citiesByArea)) {
    for (const [name, latitude, longitude] of cities) {
      const distanceKm = getDistanceKm(position, { latitude, longitude });
      if (distanceKm <= nearestDistanceKm) {
        nearestCity = `${name}, ${area}`;
        nearestDistanceKm = distanceKm;
      }
    }
  }
  return nearestCity;
}
