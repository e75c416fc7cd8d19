import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Give Android's back button to `onPress` while the screen is focused and `isEnabled` is true. */
export function useBackPress(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
