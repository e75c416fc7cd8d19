import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useLanguage } from '@/hooks/app/useLanguage';
import { buildPublicPageUrl, type PublicPage } from '@/services/accountService';
import { showToast } from '@/stores/toastStore';

/** Return a function that opens one of the server's public pages in the app's language. */
export function useOpenPublicPage() {
  const { t } = useTranslation();
  const language = useLanguage();

  return (page: PublicPage): void => {
    Linking.openURL(buildPublicPageUrl(page, language)).catch(() =>
      showToast({ message: t('account.pages.openFailed') })
    );
  };
}
