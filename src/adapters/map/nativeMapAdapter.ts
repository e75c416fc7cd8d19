import type { MapAdapter } from './MapAdapter';

export const nativeMapAdapter: MapAdapter = {};
