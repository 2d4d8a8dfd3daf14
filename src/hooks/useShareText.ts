// Opens the share sheet with a text, and tells the user if it cannot be opened.
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toastStore';

import { useServices } from './appContexts';

export function useShareText(): (message: string) => void {
  const { sharing } = useServices();
  const { t } = useTranslation();
  return (message) => {
    sharing.shareText(message).catch(() => showToast(t('common.shareFailed'), 'error'));
  };
}
