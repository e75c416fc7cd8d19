import { Avatar as PaperAvatar } from 'react-native-paper';

import { Photo } from './Photo';

import { tones, typography, useTheme } from '@/theme/theme';

const AVATAR_TONES = [tones.tertiary, tones.success, tones.primary, tones.warning];

type AvatarProps = { name: string; url?: string | null; size?: number };

export function Avatar({ name, url, size = 44 }: AvatarProps) {
  const { colors } = useTheme();
  if (url) {
    return <Photo url={url} width={size} height={size} borderRadius={size / 2} />;
  }
  const [initial = '?'] = name;
  const tone = AVATAR_TONES[name.charCodeAt(0) % AVATAR_TONES.length] ?? tones.neutral;

  return (
    <PaperAvatar.Text
      aria-hidden
      size={size}
      label={initial.toUpperCase()}
      color={colors[tone.content]}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: colors[tone.container] }}
      labelStyle={{ fontFamily: typography.title.fontFamily, fontSize: size * 0.4 }}
    />
  );
}
