// The error under a field.
import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (!message) return null;
  return (
    <AppText variant="bodySmall" color="error" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
