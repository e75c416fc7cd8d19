import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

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
  /** Called on a long press, which then no longer selects the text. */
  onOpenMenu?: () => void;
};

function MenuTrigger({ onOpenMenu, children }: PropsWithChildren<Pick<BubbleProps, 'onOpenMenu'>>) {
  const { t } = useTranslation();
  if (!onOpenMenu) {
    return children;
  }
  return (
    <Pressable
      accessibilityActions={[{ name: 'openMenu', label: t('safety.menus.message') }]}
      onAccessibilityAction={onOpenMenu}
      onLongPress={onOpenMenu}>
      {children}
    </Pressable>
  );
}

export function Bubble({ isOwn, text, footer, photo, onOpenMenu }: BubbleProps) {
  const { colors } = useTheme();

  return (
    <View
      className={`max-w-[80%] rounded-card border ${isOwn ? 'self-end rounded-br-md' : 'self-start rounded-bl-md'}`}
      style={{
        backgroundColor: isOwn ? colors.primary : colors.surface,
        borderColor: isOwn ? colors.primary : colors.outlineVariant,
      }}>
      {photo ? <View style={{ padding: PHOTO_PADDING, paddingBottom: 0 }}>{photo}</View> : null}
      <MenuTrigger onOpenMenu={onOpenMenu}>
        <View
          className="gap-0.5 px-3 pb-1.5 pt-2"
          style={photo ? { width: BUBBLE_PHOTO_FRAME.width + 2 * PHOTO_PADDING } : undefined}>
          {text ? (
            <Text selectable={!onOpenMenu} color={isOwn ? 'onPrimary' : 'onSurface'}>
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
