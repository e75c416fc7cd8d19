import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconActionButton } from './IconActionButton';
import { Text } from './Text';

/** A bar that stays on screen grows little, to leave the room to the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

type AppBarProps = {
  title?: string;
  subtitle?: string;
  leadingAction?: 'back' | 'close';
  trailing?: ReactNode;
};

/** The header of a stack screen. */
export function AppBar({ title, subtitle, leadingAction = 'back', trailing }: AppBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center px-3 py-1">
      <IconActionButton
        icon={leadingAction === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${leadingAction}`)}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="subtitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center">
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row justify-end">{trailing}</View>
    </View>
  );
}
