import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSwitchRow } from './FormSwitchRow';

import { FormTextField, Icon, Text, Touchable } from '@/components/common';
import { SPACE_TYPE_ICONS } from '@/components/space/spaceTypeIcons';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import { useTheme } from '@/theme/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { LIMITS } from '@/utils/spaceEditor/formSchema';

const SPACE_TYPES = ['open', 'covered', 'underground', 'garage'] as const;

const DIMENSIONS = ['length', 'width', 'maxHeight'] as const;

function SpaceTypeField({ form }: { form: SpaceForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const basisClass = useIsLargeText() ? 'basis-full' : 'basis-2/5';
  const { value, onChange } = useController({ control: form.control, name: 'type' }).field;

  function selectType(type: typeof value) {
    playSelectionHaptic();
    onChange(type);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('spaceEditor.steps.details.title')}
      className="flex-row flex-wrap gap-2">
      {SPACE_TYPES.map((type) => {
        const isChecked = type === value;
        const contentColor = isChecked ? 'primary' : 'onSurface';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isChecked}
            onPress={() => selectType(type)}
            className={`min-h-[52px] grow flex-row items-center gap-2 rounded-field border px-3.5 ${basisClass}`}
            style={{
              backgroundColor: isChecked ? colors.primaryContainer : colors.surface,
              borderColor: isChecked ? colors.primary : colors.outlineVariant,
            }}>
            {!isNarrow && <Icon name={`${SPACE_TYPE_ICONS[type]}-outline`} color={contentColor} />}
            <Text variant="bodyBold" color={contentColor} className="shrink">
              {t(`common.spaceTypes.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function DetailsStep({ form }: { form: SpaceForm }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { control } = form;

  return (
    <>
      <SpaceTypeField form={form} />
      <FormTextField
        control={control}
        name="title"
        label={t('spaceEditor.fields.title')}
        placeholder={t('spaceEditor.placeholders.title')}
        maxLength={LIMITS.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('accessInfo')}
      />
      <FormTextField
        control={control}
        name="accessInfo"
        label={t('spaceEditor.fields.accessInfo')}
        placeholder={t('spaceEditor.placeholders.accessInfo')}
        hint={t('spaceEditor.hints.accessInfo')}
        maxLength={LIMITS.text}
        multiline
      />
      <FormSwitchRow form={form} name="evCharging" icon="flash-outline" />
      <View className="gap-1.5">
        <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
          {DIMENSIONS.map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`spaceEditor.fields.${name}`)}
              inputMode="decimal"
              maxLength={6}
              className={isLargeText ? '' : 'flex-1'}
            />
          ))}
        </View>
        <Text variant="caption">{t('spaceEditor.hints.dimensions')}</Text>
      </View>
      <FormTextField
        control={control}
        name="rules"
        label={t('spaceEditor.fields.rules')}
        placeholder={t('spaceEditor.placeholders.rules')}
        maxLength={LIMITS.text}
        multiline
      />
    </>
  );
}
