import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { useTheme } from '@/theme/theme';

export const BUBBLE_PHOTO_FRAME = { width: 240, height: 176, borderRadius: 16 };

const PHOTO_PADDING = 4;

type BubbleProps = {
  isOwn: boolean;
  text: string;
  /** The time, or the state of an unsent message. */
  footer: string;
  photo?: ReactNode;
};

export function Bubble({ isOwn, text, footer, photo }: BubbleProps) {
  const { colors } = useTheme();

  return (
    <View
      className={`max-w-[80%] rounded-card border ${isOwn ? 'self-end rounded-br-md' : 'self-start rounded-bl-md'}`}
      style={{
        backgroundColor: isOwn ? colors.primary : colors.surface,
        borderColor: isOwn ? colors.primary : colors.outlineVariant,
      }}>
      {photo ? <View style={{ padding: PHOTO_PADDING, paddingBottom: 0 }}>{photo}</View> : null}
      <View
        className="gap-0.5 px-3 pb-1.5 pt-2"
        style={photo ? { width: BUBBLE_PHOTO_FRAME.width + 2 * PHOTO_PADDING } : undefined}>
        {text ? (
          <Text selectable color={isOwn ? 'onPrimary' : 'onSurface'}>
            {text}
          </Text>
        ) : null}
        <Text
          variant="micro"
          color={isOwn ? 'onPrimary' : 'onSurfaceVariant'}
          className="text-right">
          {footer}
        </Text>
      </View>
    </View>
  );
}
