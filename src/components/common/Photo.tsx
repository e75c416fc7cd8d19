import { Image } from 'expo-image';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

import { durationsMs, radii } from '@/theme/theme';

type PhotoProps = {
  url: string | null | undefined;
  /** A smaller image that is probably cached, shown while `url` loads. */
  placeholderUrl?: string;
  width: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
  /** Omit for a photo that only repeats the text beside it. */
  label?: string;
  /** Identifies an image whose signed `url` changes between requests. */
  cacheKey?: string;
};

/** A cropped, cached image over a placeholder that also covers a missing or failed one. */
export function Photo({
  url,
  placeholderUrl,
  width,
  height,
  borderRadius = radii.field,
  label,
  cacheKey,
}: PhotoProps) {
  return (
    <View
      className="items-center justify-center overflow-hidden bg-surfaceVariant"
      style={{ width, height, borderRadius }}>
      <Icon name="image-outline" color="outline" />
      {url ? (
        <Image
          source={{ uri: url, cacheKey }}
          placeholder={placeholderUrl}
          placeholderContentFit="cover"
          recyclingKey={cacheKey ?? url}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit="cover"
          transition={durationsMs.selection}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
