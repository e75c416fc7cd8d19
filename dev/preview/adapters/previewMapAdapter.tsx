import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type MapAdapter,
  type MapCanvasProps,
  type MapLayer,
  type MapSource,
  MAX_ZOOM,
  MIN_ZOOM,
  PRESS_TOLERANCE,
} from '@/adapters/map/MapAdapter';
import { convertToCoordinates, convertToPosition, type Viewport } from '@/utils/geography';
import { type GeoJSONSource, Map, type MapMouseEvent, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

setWorkerUrl('/maplibre-gl-worker.mjs');

function readViewport(map: Map): Viewport {
  const bounds = map.getBounds();
  return {
    center: convertToCoordinates(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

function updateLayer(map: Map, { id, paint = {}, layout = {} }: MapLayer): void {
  for (const [name, value] of Object.entries(paint)) {
    map.setPaintProperty(id, name as keyof typeof paint, value as never);
  }
  for (const [name, value] of Object.entries(layout)) {
    map.setLayoutProperty(id, name as keyof typeof layout, value as never);
  }
}

function drawSources(map: Map, sources: MapSource[]): void {
  for (const { id, data, layers, clustering } of sources) {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      void source.setData(data);
      layers.forEach((layer) => updateLayer(map, layer));
    } else {
      map.addSource(id, { type: 'geojson', data, ...clustering });
      layers.forEach((layer) => map.addLayer({ ...layer, source: id }));
    }
  }
}

function findPressedFeatures(map: Map, { x, y }: MapMouseEvent['point'], sources: MapSource[]) {
  return map
    .queryRenderedFeatures([
      [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
      [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE],
    ])
    .filter((feature) => sources.some(({ id }) => id === feature.source));
}

/** Stands in for MapLibre Native with MapLibre GL JS, which draws the same style and layers. */
function PreviewMapCanvas(props: MapCanvasProps) {
  const { styleUrl, camera, cameraDurationMs, sources = [] } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map>(null);
  const isStyleLoaded = useRef(false);

  const reportViewport = useEffectEvent((map: Map, cause: 'gesture' | 'camera') => {
    // The navigator hides an inactive screen with `display: none`, which resizes its map.
    if (map.getContainer().clientWidth > 0) {
      props.onViewportChange?.(readViewport(map), cause);
    }
  });

  const reportPress = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const features = findPressedFeatures(target, point, sources);
    props.onPress?.({ coordinates: convertToCoordinates(lngLat.toArray()), features });
  });

  const handleStyleLoad = useEffectEvent((map: Map) => {
    isStyleLoaded.current = true;
    drawSources(map, sources);
  });

  const createMap = useEffectEvent((container: HTMLDivElement) => {
    const map = new Map({
      container,
      center: convertToPosition(camera.center),
      zoom: camera.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    return map;
  });

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const map = createMap(containerRef.current);
    map.on('style.load', () => handleStyleLoad(map));
    map.on('moveend', (event) => reportViewport(map, event.originalEvent ? 'gesture' : 'camera'));
    map.on('click', (event) => reportPress(event));
    mapRef.current = map;
    // The end-to-end tests reach the canvas's features through this property.
    Object.assign(containerRef.current, { map });
    return () => map.remove();
  }, []);

  useEffect(() => {
    isStyleLoaded.current = false;
    mapRef.current?.setStyle(styleUrl, { diff: false });
  }, [styleUrl]);

  useEffect(() => {
    const center = convertToPosition(camera.center);
    mapRef.current?.easeTo({ center, zoom: camera.zoom, duration: cameraDurationMs });
  }, [camera, cameraDurationMs]);

  useEffect(() => {
    if (mapRef.current && isStyleLoaded.current) {
      drawSources(mapRef.current, sources);
    }
  }, [sources]);

  return <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />;
}

export const previewMapAdapter: MapAdapter = { MapCanvas: PreviewMapCanvas };
