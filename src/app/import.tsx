import type { ReactNode } from 'react';

import { CsvPreviewContent } from '@/components/files/CsvPreviewContent';
import { FileImportScreen } from '@/components/files/FileImportScreen';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { useFileImport } from '@/hooks/useFileImport';
import { useWrite } from '@/hooks/useWrite';
import { importEntries, previewCsv, type CsvPreview } from '@/operations/csv';

export default function ImportScreen(): ReactNode {
  const { t } = useLocale();
  const services = useServices();
  const runImport = useWrite(importEntries);
  const fileImport = useFileImport((csvText) => previewCsv(services, csvText));

  function renderSaveButton(preview: CsvPreview): ReactNode {
    if (preview.status !== 'parsed') return null;
    const count = preview.plan.newEntries.length;
    return (
      <Button
        label={t('csvImport.confirm', { count })}
        isDisabled={count === 0}
        onPress={() =>
          fileImport.saveFile(
            async (onProgress) => (await runImport(preview, onProgress)).newEntries.length,
          )
        }
      />
    );
  }

  return (
    <FileImportScreen
      title={t('csvImport.title')}
      doneTitle={t('csvImport.done')}
      intro={{
        icon: 'download',
        tileIcons: ['grid', 'calendar', 'time', 'list'],
        title: t('csvImport.introTitle'),
        body: t('csvImport.introBody'),
      }}
      fileImport={fileImport}
      renderPreview={(preview) => (
        <CsvPreviewContent
          preview={preview}
          onDateOrderSelect={(csvText, dateOrder) =>
            fileImport.updatePreview(() => previewCsv(services, csvText, dateOrder))
          }
        />
      )}
      renderSaveButton={renderSaveButton}
    />
  );
}
