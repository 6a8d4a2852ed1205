import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { useLocale } from '@/context/LocaleContext';
import type { Task } from '@/hooks/useTask';
import { describeError } from '@/utils/describeError';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ErrorText } from './ErrorText';
import { ModalHeader } from './ModalHeader';
import { closeScreen } from './navigation';
import { Screen } from './Screen';

type FormScreenProps = {
  title: string;
  subtitle?: string;
  /** The screen displays this task's error, and closes when it succeeds. */
  submission: Task;
  isDirty: boolean;
  isSaveDisabled?: boolean;
  onSave: () => unknown;
  /** Displayed below the error of `submission`. */
  errorAction?: ReactNode;
  children: ReactNode;
};

export function FormScreen({
  title,
  subtitle,
  submission,
  isDirty,
  isSaveDisabled,
  onSave,
  errorAction,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSubmitted = submission.status === 'success';

  // Covers the close button, Android's back button and the iOS dismiss gesture.
  usePreventRemove(isDirty && !isSubmitted, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSubmitted && navigation.isFocused()) closeScreen();
  }, [isSubmitted, navigation]);

  const footer = (
    <>
      <ErrorText
        message={submission.error && describeError(t, submission.error, 'errors.saveFailed')}
      />
      {errorAction}
      <Button
        label={t('common.save')}
        icon="checkmark"
        isDisabled={isSaveDisabled}
        isBusy={submission.status === 'pending'}
        onPress={() => onSave()}
      />
    </>
  );
  return (
    <Screen
      header={<ModalHeader title={title} subtitle={subtitle} onClose={closeScreen} />}
      footer={footer}
    >
      {children}
      {blockedAction && (
        <ConfirmSheet
          icon="create"
          title={t('discard.title')}
          body={t('discard.body')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
