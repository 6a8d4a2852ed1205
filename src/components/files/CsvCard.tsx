import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ErrorText } from '@/components/ui/ErrorText';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useFeedback } from '@/hooks/useFeedback';
import { useTask } from '@/hooks/useTask';
import { shareCsv, type CsvExportKind } from '@/operations/csv';

const EXPORTS = [
  { kind: 'entries', icon: 'list-outline' },
  { kind: 'days', icon: 'calendar-outline' },
] as const;

export function CsvCard(): ReactNode {
  const { t } = useLocale();
  const services = useServices();
  const { showSuccess } = useFeedback();
  const task = useTask();
  const [lastKind, setLastKind] = useState<CsvExportKind | null>(null);

  async function handleExport(kind: CsvExportKind): Promise<void> {
    setLastKind(kind);
    await shareCsv(services, kind);
    showSuccess(t('backup.exported'));
  }

  return (
    <>
      <ErrorText message={task.error && t('errors.fileWriteFailed')} />
      <ListCard title={t('backup.spreadsheets')}>
        {EXPORTS.map(({ kind, icon }) => (
          <LinkRow
            key={kind}
            icon={icon}
            title={t(`backup.exports.${kind}.title`)}
            subtitle={t(`backup.exports.${kind}.hint`)}
            isBusy={task.status === 'pending' && lastKind === kind}
            onPress={() => task.run(() => handleExport(kind))}
          />
        ))}
        <LinkRow
          icon="download-outline"
          title={t('csvImport.title')}
          subtitle={t('csvImport.hint')}
          onPress={() => router.navigate('/import')}
        />
      </ListCard>
    </>
  );
}
