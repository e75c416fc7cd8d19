import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { fixedColors, typography } from '@/theme/theme';

const RUSSIAN_PLATE = /^([АВЕКМНОРСТУХ])(\d{3})([АВЕКМНОРСТУХ]{2})(\d{2,3})$/;
const FLAG_STRIPE_COLORS = ['#FFFFFF', '#0039A6', '#D52B1E'];

type PlateTextProps = { size: number; children: string };

function PlateText({ size, children }: PlateTextProps) {
  const { fontFamily } = typography.title;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontFamily, fontSize: size, lineHeight: size * 1.2, color: fixedColors.dark }}>
      {children}
    </Text>
  );
}

function PlateRegion({ region, scale }: { region: string; scale: number }) {
  return (
    <View
      className="items-center justify-center"
      style={{
        borderLeftWidth: 1.5 * scale,
        borderColor: fixedColors.dark,
        paddingHorizontal: 4 * scale,
      }}>
      <PlateText size={12 * scale}>{region}</PlateText>
      <View className="flex-row items-center" style={{ gap: 1.5 * scale, marginTop: -2 * scale }}>
        <PlateText size={6 * scale}>RUS</PlateText>
        <View style={{ borderWidth: 0.5, borderColor: fixedColors.dark }}>
          {FLAG_STRIPE_COLORS.map((color) => (
            <View
              key={color}
              style={{ width: 7 * scale, height: 1.6 * scale, backgroundColor: color }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/** Draws a normalized `plate`. Only the Russian format has the region part. */
export function LicensePlate({ plate, scale = 1 }: { plate: string; scale?: number }) {
  const { t } = useTranslation();
  const [, letter, digits, letters, region] = RUSSIAN_PLATE.exec(plate) ?? [];

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.plate', { plate })}
      className="flex-row"
      style={{
        height: 28 * scale,
        borderWidth: 1.5 * scale,
        borderRadius: 5 * scale,
        borderColor: fixedColors.dark,
        backgroundColor: fixedColors.light,
      }}>
      <View
        className="justify-center"
        style={{ paddingHorizontal: 6 * scale, paddingTop: 2 * scale }}>
        {letter && digits && letters ? (
          <View className="flex-row items-baseline" style={{ gap: 2 * scale }}>
            <PlateText size={15 * scale}>{letter}</PlateText>
            <PlateText size={19 * scale}>{digits}</PlateText>
            <PlateText size={15 * scale}>{letters}</PlateText>
          </View>
        ) : (
          <PlateText size={16 * scale}>{plate}</PlateText>
        )}
      </View>
      {region && <PlateRegion region={region} scale={scale} />}
    </View>
  );
}
