import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/common';
import { CODE_LENGTH } from '@/hooks/auth/useCodeEntry';
import { type ColorName, useTheme } from '@/theme/theme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 60;
// iOS delivers no touches to a view with an opacity of 0.01 or less.
const HIDDEN_INPUT_OPACITY = 0.02;

type DigitBoxProps = { digit?: string; highlight?: ColorName; isLocked: boolean };

function DigitBox({ digit, highlight, isLocked }: DigitBoxProps) {
  const { colors } = useTheme();
  return (
    <View
      className="min-h-[58px] flex-1 items-center justify-center rounded-field"
      style={{
        borderWidth: highlight ? 2 : 1,
        borderColor: colors[highlight ?? (isLocked ? 'outlineVariant' : 'outline')],
        backgroundColor: isLocked ? colors.surfaceVariant : colors.surface,
      }}>
      <Text
        variant="headline"
        color={isLocked ? 'onSurfaceVariant' : 'onSurface'}
        maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </View>
  );
}

/** Shake once each time `isRefused` becomes true. Reanimated skips it under Reduce Motion. */
function useShakeStyle(isRefused: boolean) {
  const offset = useSharedValue(0);

  useEffect(() => {
    if (isRefused) {
      const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
      offset.set(withSequence(...steps));
    }
  }, [isRefused, offset]);

  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

type CodeInputProps = {
  code: string;
  isRefused: boolean;
  isLocked: boolean;
  onChangeText: (text: string) => void;
};

/** Digit boxes under one transparent input, so that autofill and paste deliver the whole code. */
export function CodeInput({ code, isRefused, isLocked, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const shakeStyle = useShakeStyle(isRefused);

  function getHighlight(index: number): ColorName | undefined {
    if (isLocked) {
      return undefined;
    }
    if (isRefused) {
      return 'error';
    }
    return isFocused && index === code.length ? 'primary' : undefined;
  }

  return (
    <Animated.View style={shakeStyle}>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code[index]}
            highlight={getHighlight(index)}
            isLocked={isLocked}
          />
        ))}
      </View>
      <TextInput
        // Remounting on unlock applies autoFocus again, which reopens the keyboard.
        key={String(isLocked)}
        aria-label={t('auth.codeLabel')}
        autoComplete="one-time-code"
        autoFocus={!isLocked}
        inputMode="numeric"
        keyboardAppearance={scheme}
        readOnly={isLocked}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // `caretHidden` would also disable Android's paste menu.
        selectionColor="transparent"
        // A tiny font makes a tap place the caret after the last digit.
        style={[
          StyleSheet.absoluteFill,
          { opacity: HIDDEN_INPUT_OPACITY, color: 'transparent', fontSize: 1 },
        ]}
      />
    </Animated.View>
  );
}
