export type Coordinates = { lat: number; lon: number };

export type Bounds = [west: number, south: number, east: number, north: number];

export type MapCamera = { center: Coordinates; zoom: number };

export type Viewport = MapCamera & { bounds: Bounds };

/** Convert to the `[longitude, latitude]` order of GeoJSON and MapLibre. */
export function convertToPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

/** Bring `lon` into [-180, 180]. A map reports larger values after a pan across the antimeridian. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

export function convertToCoordinates([lon = 0, lat = 0]: number[]): Coordinates {
  return { lat, lon: wrapLongitude(lon) };
}
