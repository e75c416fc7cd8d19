import { useSearchStore } from '@/stores/searchStore';
import { type Coordinates, formatBoundingBox, isWithinBounds } from '@/utils/geography';
import { convertToParameters } from '@/utils/search/filters';

/** The viewport and filters as request parameters, or `null` until the map reports a viewport. */
export function useSearchParameters() {
  const bbox = useSearchStore(({ viewport }) => viewport && formatBoundingBox(viewport.bounds));
  const filters = useSearchStore((state) => state.filters);
  return bbox === null ? null : { bbox, ...convertToParameters(filters) };
}

/** The point that distances are measured from: the searched place or the user, when in view. */
export function useSearchOrigin(userCoordinates: Coordinates | undefined) {
  const origin = useSearchStore(({ place, viewport }) =>
    [place, userCoordinates].find(
      (point) => point && viewport && isWithinBounds(point, viewport.bounds)
    )
  );
  if (!origin) {
    return undefined;
  }
  // Rounding to about 10 m keeps the noise of a GPS position from causing requests.
  const coordinates = { lat: Number(origin.lat.toFixed(4)), lon: Number(origin.lon.toFixed(4)) };
  return { coordinates, isUser: origin === userCoordinates };
}

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;
