import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from './ReportSheet';

import { IconActionButton } from '@/components/common';
import type { ReportTarget } from '@/services/safetyService';

type ReportButtonProps = ReportTarget & { variant?: 'plain' | 'floating' };

export function ReportButton({ variant, ...target }: ReportButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconActionButton
        icon="flag-outline"
        label={t(`safety.report.titles.${target.targetType}`)}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet target={isOpen ? target : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
