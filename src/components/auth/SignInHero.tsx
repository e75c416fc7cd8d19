import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useTheme } from '@/theme/theme';
import CourtyardIllustration from '@assets/courtyard.svg';
import Logo from '@assets/logo.svg';

// The height that the form under the illustration needs at the default font size.
const FORM_HEIGHT = 460;
const MIN_ILLUSTRATION_HEIGHT = 110;
// Extends the illustration's sky upwards, so that the status bar does not cover the roof.
const SKY_STYLE = { height: 48, marginBottom: -1, backgroundColor: '#BFE4FA' };

/** The illustration, the logo and the rounded top edge of the form. It spans the screen margins. */
export function SignInHero() {
  const { colors, scheme } = useTheme();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const formHeight = FORM_HEIGHT * window.fontScale;
  const height = Math.max(MIN_ILLUSTRATION_HEIGHT, window.height - formHeight - SKY_STYLE.height);
  const backgroundColor = scheme === 'light' ? colors.surface : colors.background;

  return (
    <View aria-hidden className="-mx-5">
      {/* The sky is light in both schemes. While offline, the banner is under the status bar. */}
      {isFocused && isOnline && <StatusBar style="dark" />}
      <View style={SKY_STYLE} />
      <CourtyardIllustration width="100%" height={height} preserveAspectRatio="xMidYMin slice" />
      <View className="-mt-6 h-11 rounded-t-sheet" style={{ backgroundColor }} />
      <View className="absolute bottom-0 left-4 rounded-[22px] p-1" style={{ backgroundColor }}>
        <View className="overflow-hidden rounded-[18px]">
          <Logo width={72} height={72} />
        </View>
      </View>
    </View>
  );
}
