// The error under a field.
import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="bodySmall" color="error" role="alert">
      {message}
    </AppText>
  );
}
