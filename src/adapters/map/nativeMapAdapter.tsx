import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  type MapProps,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';

import {
  type MapAdapter,
  type MapCanvasProps,
  MAX_ZOOM,
  MIN_ZOOM,
  PRESS_TOLERANCE,
} from './MapAdapter';

import { convertToCoordinates, convertToPosition, type Viewport } from '@/utils/geography';

const HITBOX = {
  top: PRESS_TOLERANCE,
  right: PRESS_TOLERANCE,
  bottom: PRESS_TOLERANCE,
  left: PRESS_TOLERANCE,
};

function convertToViewport({ center, zoom, bounds }: ViewState): Viewport {
  return { center: convertToCoordinates(center), zoom, bounds };
}

function NativeMapCanvas(props: MapCanvasProps) {
  const { styleUrl, camera, cameraDurationMs, sources, onViewportChange, onPress } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  // Camera methods fail until the native map exists.
  useEffect(() => {
    if (isLoaded) {
      const center = convertToPosition(camera.center);
      cameraRef.current?.easeTo({ center, zoom: camera.zoom, duration: cameraDurationMs });
    }
  }, [isLoaded, camera, cameraDurationMs]);

  async function handleStyleLoad() {
    setIsLoaded(true);
    const viewState = await mapRef.current?.getViewState();
    if (viewState) {
      onViewportChange?.(convertToViewport(viewState), 'camera');
    }
  }

  const handleRegionChange: MapProps['onRegionDidChange'] = ({ nativeEvent }) => {
    // Before the style loads, the event can describe the default view of the whole world.
    if (isLoaded) {
      const cause = nativeEvent.userInteraction ? 'gesture' : 'camera';
      onViewportChange?.(convertToViewport(nativeEvent), cause);
    }
  };

  const handlePress: MapProps['onPress'] = (event) => {
    // A source's press would otherwise bubble to the map and be reported twice.
    event.stopPropagation();
    const { nativeEvent } = event;
    const features = 'features' in nativeEvent ? nativeEvent.features : [];
    onPress?.({ coordinates: convertToCoordinates(nativeEvent.lngLat), features });
  };

  return (
    <Map
      ref={mapRef}
      mapStyle={styleUrl}
      // A SurfaceView ignores rounded clipping and the stack's fade transition.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionDidChange={handleRegionChange}
      onPress={handlePress}>
      <Camera
        ref={cameraRef}
        initialViewState={{ center: convertToPosition(camera.center), zoom: camera.zoom }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {sources?.map(({ id, data, layers, clustering }) => (
        <GeoJSONSource
          key={id}
          id={id}
          data={data}
          hitbox={HITBOX}
          onPress={handlePress}
          {...clustering}>
          {layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}

export const nativeMapAdapter: MapAdapter = { MapCanvas: NativeMapCanvas };
