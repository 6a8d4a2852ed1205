import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import type { MessageProps } from '@/components/ui/Message';
import { MessageCard } from '@/components/ui/MessageCard';
import { closeScreen } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SplitRow } from '@/components/ui/SplitRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useLocale } from '@/context/LocaleContext';
import { useAnnouncement } from '@/hooks/useFeedback';
import type { FileImport } from '@/hooks/useFileImport';

type FileImportScreenProps<Preview> = {
  title: string;
  doneTitle: string;
  intro: MessageProps;
  fileImport: FileImport<Preview>;
  renderPreview: (preview: Preview) => ReactNode;
  /** Returns null when the file cannot be saved as it is. */
  renderSaveButton: (preview: Preview) => ReactNode;
};

export function FileImportScreen<Preview>({
  title,
  doneTitle,
  intro,
  fileImport,
  renderPreview,
  renderSaveButton,
}: FileImportScreenProps<Preview>): ReactNode {
  const { t, formatPercent } = useLocale();
  const { state, isBusy, errorMessage, chooseFile } = fileImport;
  useAnnouncement(state.step === 'done' ? doneTitle : null);
  // Leaving during the write would hide its result.
  usePreventRemove(state.step === 'saving', () => undefined);

  if (state.step === 'saving') {
    return (
      <StackScreen title={title}>
        <MessageCard icon="hourglass" title={t('files.saving')} body={t('files.keepOpen')}>
          <View
            accessible
            role="progressbar"
            aria-label={t('files.saving')}
            aria-valuetext={formatPercent(state.fraction)}
          >
            <ProgressBar fraction={state.fraction} />
          </View>
        </MessageCard>
      </StackScreen>
    );
  }
  if (state.step === 'done') {
    return (
      <StackScreen title={title} footer={<Button label={t('common.done')} onPress={closeScreen} />}>
        <MessageCard
          icon="checkmark-circle"
          title={doneTitle}
          body={t('files.entriesAdded', { count: state.addedEntryCount })}
        />
      </StackScreen>
    );
  }

  const saveButton = state.step === 'preview' && renderSaveButton(state.preview);
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      {saveButton || (
        <Button
          variant={state.step === 'preview' ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={t(state.step === 'preview' ? 'files.chooseAnother' : 'files.choose')}
          isBusy={isBusy}
          onPress={chooseFile}
        />
      )}
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      {state.step === 'preview' ? (
        <>
          <SplitRow className="px-1">
            <AppText variant="secondary" className="shrink">
              {state.fileName}
            </AppText>
            {saveButton && <TextButton label={t('files.chooseAnother')} onPress={chooseFile} />}
          </SplitRow>
          {renderPreview(state.preview)}
        </>
      ) : (
        <MessageCard {...intro} />
      )}
      {state.step === 'cancelled' && <Notice body={t('files.cancelled')} />}
    </StackScreen>
  );
}
