import type { PropsWithChildren } from 'react';
import { Trans } from 'react-i18next';

import { Text } from '@/components/common';
import { useOpenPublicPage } from '@/hooks/account/useOpenPublicPage';
import type { PublicPage } from '@/services/accountService';

function PageLink({ page, children }: PropsWithChildren<{ page: PublicPage }>) {
  const openPage = useOpenPublicPage();

  return (
    <Text
      role="link"
      variant="label"
      color="primary"
      className="underline"
      onPress={() => openPage(page)}>
      {children}
    </Text>
  );
}

export function AcceptanceSentence() {
  return (
    <Text variant="caption" className="mt-2 text-center">
      <Trans
        i18nKey="account.pages.acceptance"
        components={{ terms: <PageLink page="terms" />, privacy: <PageLink page="privacy" /> }}
      />
    </Text>
  );
}
