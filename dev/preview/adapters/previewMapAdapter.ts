import type { MapAdapter } from '@/adapters/map/MapAdapter';

export const previewMapAdapter: MapAdapter = {};
