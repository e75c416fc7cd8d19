export type Coordinates = { lat: number; lon: number };

type Bounds = [west: number, south: number, east: number, north: number];

export type MapCamera = { center: Coordinates; zoom: number };

export type Viewport = MapCamera & { bounds: Bounds };

const METERS_PER_LATITUDE_DEGREE = 111_320;
// MapLibre draws the world this many points wide at zoom 0.
const WORLD_SIZE = 512;
const BOUNDS_TOLERANCE_FRACTION = 0.005;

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
  const lonRadius = latRadius / Math.cos(convertToRadians(lat));
  return [
    lon - lonRadius,
    Math.max(lat - latRadius, -90),
    lon + lonRadius,
    Math.min(lat + latRadius, 90),
  ];
}

/** Return what a Web Mercator map of `width` by `height` points shows with `camera`. */
export function calculateViewport(
  { center, zoom }: MapCamera,
  { width, height }: { width: number; height: number }
): Viewport {
  const degreesPerPoint = 360 / (WORLD_SIZE * 2 ** zoom);
  const halfWidth = (width / 2) * degreesPerPoint;
  const halfHeight = convertToRadians((height / 2) * degreesPerPoint);
  const centerY = Math.asinh(Math.tan(convertToRadians(center.lat)));
  const getLatitude = (y: number) => (Math.atan(Math.sinh(y)) * 180) / Math.PI;
  return {
    center,
    zoom,
    bounds: [
      center.lon - halfWidth,
      getLatitude(centerY - halfHeight),
      center.lon + halfWidth,
      getLatitude(centerY + halfHeight),
    ],
  };
}

/** Whether each edge differs by no more than the rounding of a screen's pixels explains. */
export function hasSameBounds(first: Viewport, second: Viewport): boolean {
  const tolerance = getLongitudeSpan(first.bounds) * BOUNDS_TOLERANCE_FRACTION;
  return first.bounds.every(
    (degrees, index) => Math.abs(degrees - Number(second.bounds[index])) <= tolerance
  );
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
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
