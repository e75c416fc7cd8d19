import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow } from './FormSwitchRow';
import { TypicalPrices } from './TypicalPrices';

import { FormTextField, InlineAlert, Text } from '@/components/common';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import { parseHundredths } from '@/utils/decimalInput';
import { formatMoney } from '@/utils/numbers';

const PRICE_FIELDS = ['pricePerHour', 'pricePerDay'] as const;

export function PricesStep({ form }: { form: SpaceForm }) {
  const { t } = useTranslation();
  const [pricePerHour, pricePerDay] = useWatch({ control: form.control, name: PRICE_FIELDS }).map(
    parseHundredths
  );

  return (
    <>
      {PRICE_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`spaceEditor.fields.${name}`)}
          hint={t(`spaceEditor.hints.${name}`)}
          inputMode="decimal"
          maxLength={14}
          textVariant="title"
          trailing={
            <Text variant="title" color="onSurfaceVariant">
              ₽
            </Text>
          }
        />
      ))}
      {pricePerHour && pricePerDay && pricePerDay > 24 * pricePerHour ? (
        <InlineAlert
          tone="warning"
          message={t('spaceEditor.expensiveDay', { price: formatMoney(24 * pricePerHour) })}
        />
      ) : null}
      <TypicalPrices form={form} />
      <FormSwitchRow form={form} name="instantBooking" icon="rocket-outline" />
    </>
  );
}
