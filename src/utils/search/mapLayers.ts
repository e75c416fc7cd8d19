import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { MapLayer } from '@/adapters/map/MapAdapter';
import { fixedColors, type Palette } from '@/theme/theme';

/** The names of the pill images in the served sprite. Each has a matching bolt image. */
const PIN_VARIANTS = {
  default: { pill: 'pin', bolt: 'pin-ev', textColor: 'onSurface', textSize: 13 },
  offline: {
    pill: 'pin-offline',
    bolt: 'pin-ev-offline',
    textColor: 'onSurfaceVariant',
    textSize: 13,
  },
  selected: {
    pill: 'pin-selected',
    bolt: 'pin-ev-selected',
    textColor: 'inverseOnSurface',
    textSize: 15,
  },
} as const;

const FONT = ['Nunito ExtraBold'];
const CLUSTER_RADIUS = 17;
// Lifts the selected pin so that the tip of its pointer touches the space.
const POINTER_OFFSET_EM = -1.7;

export type LayerTheme = { colors: Palette; isOnline: boolean };

function buildPinLayout(
  variant: keyof typeof PIN_VARIANTS
): NonNullable<SymbolLayerSpecification['layout']> {
  const { pill, bolt, textSize } = PIN_VARIANTS[variant];
  return {
    'icon-image': pill,
    'icon-text-fit': 'width',
    // The pill image has a margin for its shadow, so the padded text box decides collisions.
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
    'text-padding': 9,
    // MapLibre on iOS requires an options object after every section of `format`.
    'text-field': [
      'case',
      ['==', ['get', 'evCharging'], true],
      ['format', ['image', bolt], {}, ['get', 'label'], {}],
      ['format', ['get', 'label'], {}],
    ],
    'text-font': FONT,
    'text-size': textSize,
  };
}

/** Where two price pins would overlap, the dearer one is hidden and its dot remains. */
export function buildPinLayers({ colors, isOnline }: LayerTheme): MapLayer[] {
  const variant = isOnline ? 'default' : 'offline';
  return [
    {
      id: 'pin-dots',
      type: 'circle',
      filter: ['has', 'spaceId'],
      paint: {
        'circle-radius': 5,
        'circle-color': isOnline ? colors.primary : colors.outline,
        'circle-stroke-width': 2,
        'circle-stroke-color': colors.surface,
      },
    },
    {
      id: 'pins',
      type: 'symbol',
      filter: ['has', 'spaceId'],
      layout: { ...buildPinLayout(variant), 'symbol-sort-key': ['get', 'pricePerHour'] },
      paint: { 'text-color': colors[PIN_VARIANTS[variant].textColor] },
    },
  ];
}

export function buildSelectedPinLayer(colors: Palette): MapLayer {
  return {
    id: 'selected-pin',
    type: 'symbol',
    layout: {
      ...buildPinLayout('selected'),
      'text-allow-overlap': true,
      'text-padding': 12,
      'text-offset': [0, POINTER_OFFSET_EM],
    },
    paint: { 'text-color': colors[PIN_VARIANTS.selected.textColor] },
  };
}

/** Draws the features that have `point_count`, as MapLibre's own clusters do. */
export function buildClusterLayers(idPrefix: string, { colors, isOnline }: LayerTheme): MapLayer[] {
  return [
    {
      id: `${idPrefix}-circles`,
      type: 'circle',
      filter: ['has', 'point_count'],
      paint: {
        'circle-radius': ['step', ['get', 'point_count'], CLUSTER_RADIUS, 100, 20, 1000, 24],
        'circle-color': isOnline ? colors.primary : colors.onSurfaceVariant,
        'circle-stroke-width': 5,
        'circle-stroke-color': isOnline ? colors.gradientStart : colors.outline,
        'circle-stroke-opacity': 0.25,
      },
    },
    {
      id: `${idPrefix}-counts`,
      type: 'symbol',
      filter: ['has', 'point_count'],
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': FONT,
        'text-size': 15,
        'text-allow-overlap': true,
        // Keeps price pins off the circle.
        'text-padding': 12,
      },
      paint: { 'text-color': colors.onPrimary },
    },
  ];
}

/** A dot with a halo, for the user's position or the searched place. */
export function buildDotLayers(id: string, color: string): MapLayer[] {
  return [
    {
      id: `${id}-halo`,
      type: 'circle',
      paint: { 'circle-radius': 22, 'circle-color': color, 'circle-opacity': 0.2 },
    },
    {
      id: `${id}-dot`,
      type: 'circle',
      paint: {
        'circle-radius': 7,
        'circle-color': color,
        'circle-stroke-width': 3,
        'circle-stroke-color': fixedColors.light,
      },
    },
  ];
}
