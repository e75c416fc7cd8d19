import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow, Switch } from '@/components/common';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';

type FormSwitchRowProps = {
  form: SpaceForm;
  name: 'evCharging' | 'instantBooking';
  icon: IconName;
};

export function FormSwitchRow({ form, name, icon }: FormSwitchRowProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name }).field;
  const label = t(`spaceEditor.fields.${name}`);

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        title={label}
        subtitle={t(`spaceEditor.hints.${name}`)}
        trailing={<Switch label={label} value={value} onChange={onChange} />}
      />
    </ListGroup>
  );
}
