export type Coordinates = { lat: number; lon: number };

type Bounds = [west: number, south: number, east: number, north: number];

export type MapCamera = { center: Coordinates; zoom: number };

export type Viewport = MapCamera & { bounds: Bounds };

const METERS_PER_LATITUDE_DEGREE = 111_320;

/** Convert to the `[longitude, latitude]` order of GeoJSON and MapLibre. */
export function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

/** Bring `lon` into [-180, 180]. A map reports larger values after a pan across the antimeridian. */
function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function convertToCoordinates([lon = 0, lat = 0]: number[]): Coordinates {
  return { lat, lon: wrapLongitude(lon) };
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  const [west, south, , north] = bounds;
  const degreesFromWest = (((lon - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && degreesFromWest <= getLongitudeSpan(bounds);
}

export function getBoundsAround({ lat, lon }: Coordinates, radiusMeters: number): Bounds {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lonRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [
    lon - lonRadius,
    Math.max(lat - latRadius, -90),
    lon + lonRadius,
    Math.min(lat + latRadius, 90),
  ];
}

function getLongitudeSpan([west, , east]: Bounds): number {
  return east < west ? east - west + 360 : east - west;
}

/** Format `bounds` as the API's `bbox`, to about a metre, so that a resting map keeps one value. */
export function formatBoundingBox(bounds: Bounds): string {
  const [west, south, east, north] = bounds;
  const edges =
    getLongitudeSpan(bounds) >= 360
      ? [-180, south, 180, north]
      : [wrapLongitude(west), south, wrapLongitude(east), north];
  return edges.map((degrees) => degrees.toFixed(5)).join(',');
}
