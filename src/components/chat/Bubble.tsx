import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';

const PHOTO_PADDING = 4;
const MAX_PHOTO_WIDTH = 240;
const PHOTO_ASPECT_RATIO = 4 / 3;

/** The size of a photo in a bubble, which narrows with the window. */
export function useBubblePhotoFrame() {
  const width = Math.min(MAX_PHOTO_WIDTH, Math.round(useWindowDimensions().width * 0.65));
  return { width, height: width / PHOTO_ASPECT_RATIO, borderRadius: 16 };
}

type BubbleProps = {
  isOwn: boolean;
  text: string;
  /** The time, or the state of an unsent message. */
  footer: string;
  photo?: ReactNode;
  /** Called on a long press, which then no longer selects the text. */
  onOpenMenu?: () => void;
};

function MenuTrigger({ onOpenMenu, children }: PropsWithChildren<Pick<BubbleProps, 'onOpenMenu'>>) {
  const { t } = useTranslation();
  if (!onOpenMenu) {
    return children;
  }

  function handleLongPress() {
    playSelectionHaptic();
    onOpenMenu?.();
  }

  return (
    <Pressable
      accessibilityActions={[{ name: 'openMenu', label: t('safety.menus.message') }]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={handleLongPress}>
      {children}
    </Pressable>
  );
}

export function Bubble({ isOwn, text, footer, photo, onOpenMenu }: BubbleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const photoFrame = useBubblePhotoFrame();
  const widthClass = useIsLargeText() ? 'max-w-[92%]' : 'max-w-[80%]';

  return (
    <View
      className={`${widthClass} rounded-card border ${isOwn ? 'self-end rounded-br-md' : 'self-start rounded-bl-md'}`}
      style={{
        backgroundColor: isOwn ? colors.primary : colors.surface,
        borderColor: isOwn ? colors.primary : colors.outlineVariant,
      }}>
      {photo ? <View style={{ padding: PHOTO_PADDING, paddingBottom: 0 }}>{photo}</View> : null}
      <MenuTrigger onOpenMenu={onOpenMenu}>
        <View
          className="gap-0.5 px-3 pb-1.5 pt-2"
          style={photo ? { width: photoFrame.width + 2 * PHOTO_PADDING } : undefined}>
          {text ? (
            <Text
              aria-label={isOwn ? `${t('chat.you')}: ${text}` : undefined}
              selectable={!onOpenMenu}
              color={isOwn ? 'onPrimary' : 'onSurface'}>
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
      </MenuTrigger>
    </View>
  );
}
