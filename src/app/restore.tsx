import type { ReactNode } from 'react';

import { FileImportScreen } from '@/components/files/FileImportScreen';
import { RestorePreview } from '@/components/files/RestorePreview';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { parseBackup, type Backup } from '@/domain/backup/backupFile';
import { useFileImport } from '@/hooks/useFileImport';
import { useReminderWrite } from '@/hooks/useReminders';
import { previewRestore, restoreBackup } from '@/operations/backup';

export default function RestoreScreen(): ReactNode {
  const { t } = useLocale();
  const services = useServices();
  const runRestore = useReminderWrite(restoreBackup);
  const fileImport = useFileImport(async (text) => {
    const backup = parseBackup(text);
    return { backup, plan: await previewRestore(services, backup) };
  });

  function handleRestore(backup: Backup): void {
    fileImport.saveFile(
      async (onProgress) => (await runRestore(backup, onProgress)).entries.added.length,
    );
  }

  return (
    <FileImportScreen
      title={t('restore.title')}
      doneTitle={t('restore.done')}
      intro={{
        icon: 'archive',
        tileIcons: ['calendar', 'pricetag', 'notifications', 'list'],
        title: t('restore.introTitle'),
        body: t('restore.introBody'),
      }}
      fileImport={fileImport}
      renderPreview={(preview) => <RestorePreview {...preview} />}
      renderSaveButton={({ backup }) => (
        <Button label={t('restore.confirm')} onPress={() => handleRestore(backup)} />
      )}
    />
  );
}
