import { useState, type ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

type DeleteButtonProps = {
  label: string;
  confirmTitle: string;
  confirmBody: string;
  onDelete: () => void;
};

/** Calls `onDelete` after the user confirms in a sheet. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmBody,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="trash"
          title={confirmTitle}
          body={confirmBody}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
