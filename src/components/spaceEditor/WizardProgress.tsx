import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { Icon, Text, Touchable } from '@/components/common';
import { useTheme } from '@/theme/theme';
import { STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

type WizardProgressProps = { step: StepName; onSelect: (step: StepName) => void };

function renderStepMark({ position, stepStatus }: { position: number; stepStatus: string }) {
  if (stepStatus === 'finished') {
    return <Icon name="checkmark" size={15} color="onPrimary" />;
  }
  return (
    <Text
      variant="label"
      color={stepStatus === 'current' ? 'primary' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={1}>
      {position + 1}
    </Text>
  );
}

export function WizardProgress({ step, onSelect }: WizardProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="mx-2 h-11 justify-center">
      <View aria-hidden>
        <StepIndicator
          stepCount={STEP_NAMES.length}
          currentPosition={STEP_NAMES.indexOf(step)}
          renderStepIndicator={renderStepMark}
          customStyles={{
            stepIndicatorSize: 24,
            currentStepIndicatorSize: 30,
            separatorStrokeWidth: 2,
            currentStepStrokeWidth: 2,
            stepStrokeCurrentColor: colors.primary,
            separatorFinishedColor: colors.primary,
            separatorUnFinishedColor: colors.outlineVariant,
            stepIndicatorFinishedColor: colors.primary,
            stepIndicatorCurrentColor: colors.primaryContainer,
            stepIndicatorUnFinishedColor: colors.surfaceVariant,
          }}
        />
      </View>
      {/* The library's own touch targets have no labels and are lower than 44 points. */}
      <View role="tablist" className="absolute inset-0 flex-row">
        {STEP_NAMES.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`spaceEditor.steps.${name}.name`)}
            aria-selected={name === step}
            onPress={() => onSelect(name)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}
