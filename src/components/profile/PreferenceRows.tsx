import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow, Sheet } from '@/components/common';
import { useLanguage } from '@/hooks/app/useLanguage';
import { setAppearance, setLanguage, usePreferencesStore } from '@/stores/preferencesStore';

// Each language is named in itself, so that a user finds it whichever one is active.
const LANGUAGE_NAMES = { en: 'English', ru: 'Русский' };

type ChoiceRowProps<Value extends string> = {
  icon: IconName;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { icon, title, labels, value } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value) {
    setIsOpen(false);
    props.onChange(option);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={labels[value]} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {(Object.keys(labels) as Value[]).map((option) => (
            <ListRow
              key={option}
              title={labels[option]}
              isChecked={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <ChoiceRow
      icon="language-outline"
      title={t('profile.language')}
      labels={LANGUAGE_NAMES}
      value={language}
      onChange={setLanguage}
    />
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);

  return (
    <ChoiceRow
      icon="moon-outline"
      title={t('profile.appearance')}
      labels={t('profile.appearances', { returnObjects: true })}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
