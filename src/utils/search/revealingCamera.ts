import type { Coordinates, MapCamera, Viewport } from '@/utils/geography';

// The approximate height of the mini card with the buttons above it, and the part of it that is text.
const CARD_FIXED_HEIGHT = 120;
const CARD_TEXT_HEIGHT = 150;
// The map is this much shorter than the window, with a typical bottom inset.
const TAB_BAR_HEIGHT = 80;
// Fractions of the map's height, measured from its bottom edge.
const MAX_COVERED_FRACTION = 0.6;
const PIN_CLEARANCE_FRACTION = 0.12;
const CENTER_FRACTION = 0.5;

/** Return the camera that shows `point` above the mini card, or `null` when it is visible there. */
export function findRevealingCamera(
  point: Coordinates,
  { center, zoom, bounds: [, south, , north] }: Viewport,
  { height, fontScale }: { height: number; fontScale: number }
): MapCamera | null {
  const cardHeight = CARD_FIXED_HEIGHT + CARD_TEXT_HEIGHT * fontScale;
  const coveredFraction = Math.min(cardHeight / (height - TAB_BAR_HEIGHT), MAX_COVERED_FRACTION);
  const latitudeSpan = north - south;
  if (point.lat >= south + latitudeSpan * coveredFraction) {
    return null;
  }
  const targetFraction = Math.max(coveredFraction + PIN_CLEARANCE_FRACTION, CENTER_FRACTION);
  const lat = point.lat - latitudeSpan * (targetFraction - CENTER_FRACTION);
  return { center: { lat, lon: center.lon }, zoom };
}
