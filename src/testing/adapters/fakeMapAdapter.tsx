import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Text, View } from 'react-native';

import { convertToCoordinates } from '@/utils/geography';

function buildViewport({ center, zoom }) {
  const { lat, lon } = center;
  return { center, zoom, bounds: [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01] };
}

/** Shows each labelled feature as a button named "Marker <label>". */
function FakeMapCanvas(props) {
  const { camera, sources = [], onViewportChange, onPress } = props;
  const features = sources.flatMap(({ data }) => data.features);
  const reportCamera = useEffectEvent(() => onViewportChange?.(buildViewport(camera), 'camera'));

  useEffect(() => reportCamera(), [camera]);

  function pressFeature(feature) {
    const coordinates = convertToCoordinates(feature.geometry.coordinates);
    onPress({ coordinates, features: [feature] });
  }

  return (
    <View testID="map" {...props}>
      {features
        .filter(({ properties }) => properties.label)
        .map((feature, index) => (
          <Text key={index} role="button" onPress={() => pressFeature(feature)}>
            Marker {feature.properties.label}
          </Text>
        ))}
    </View>
  );
}

export const fakeMapAdapter = { MapCanvas: FakeMapCanvas };

/** Return the props that the visible map was rendered with, such as `camera` and `sources`. */
export function getMapProps() {
  return screen.getByTestId('map').props;
}

export function panMap(center, zoom = 15) {
  fireEvent(
    screen.getByTestId('map'),
    'viewportChange',
    buildViewport({ center, zoom }),
    'gesture'
  );
}
