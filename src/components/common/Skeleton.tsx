import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

import { durationsMs } from '@/theme/theme';

const APPEARANCE_DELAY_MS = 200;

/** One grey block, sized by `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-field bg-outlineVariant ${className}`} />;
}

/** Pulses its skeleton blocks. It appears after a delay, so that a fast response shows no flash. */
export function LoadingView({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(
      withTiming(0.5, { duration: durationsMs.skeletonCycle / 2 }),
      -1,
      true
    );
    opacity.set(
      withDelay(APPEARANCE_DELAY_MS, withSequence(withTiming(1), pulse), ReduceMotion.Never)
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ flex: 1, overflow: 'hidden' }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** The shape of a list of cards that each have a photo and three lines. */
export function CardListSkeleton() {
  return (
    <View className="gap-3 px-5 pt-3">
      {[0, 1, 2, 3, 4].map((index) => (
        <Card key={index} padding="compact" className="flex-row items-center gap-3">
          <Skeleton className="size-[76px]" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-5 w-2/5" />
            <Skeleton className="h-4 w-5/6" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
