// A question with a text Cancel and a filled confirm, red when it destroys something.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  /** Form fields. With them, a tap outside does not close the dialog. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, message, cancelLabel = t('common.cancel'), onDismiss, children } = props;
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      closesOnBackdrop={!children}
      actions={
        <>
          <PillButton isCompact mode="text" label={cancelLabel} onPress={onDismiss} />
          <PillButton
            isCompact
            mode={props.isDestructive ? 'danger' : 'filled'}
            label={props.confirmLabel}
            disabled={props.isConfirmDisabled}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
      {children}
    </AppDialog>
  );
}
