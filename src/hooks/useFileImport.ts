import { useState } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { pickTextFile } from '@/operations/pickTextFile';
import type { ProgressListener } from '@/operations/writeSnapshot';
import { describeError } from '@/utils/describeError';

import { useTask } from './useTask';

type ImportState<Preview> =
  | { step: 'start' | 'cancelled' }
  | { step: 'preview'; fileName: string; preview: Preview }
  | { step: 'saving'; fraction: number }
  | { step: 'done'; addedEntryCount: number };

/** Resolves to the number of entries that were added. */
type WriteRecords = (onProgress: ProgressListener) => Promise<number>;

export type FileImport<Preview> = {
  state: ImportState<Preview>;
  isBusy: boolean;
  errorMessage: string | null;
  chooseFile: () => void;
  /** Replaces the preview of the chosen file. */
  updatePreview: (createPreview: () => Promise<Preview>) => void;
  /** A failure returns to the preview. */
  saveFile: (writeRecords: WriteRecords) => void;
};

/** The steps that restoring a backup and importing a CSV file share: choose, preview, save. */
export function useFileImport<Preview>(
  previewText: (text: string) => Promise<Preview>,
): FileImport<Preview> {
  const { t } = useLocale();
  const services = useServices();
  const task = useTask();
  const [state, setState] = useState<ImportState<Preview>>({ step: 'start' });

  async function chooseFile(): Promise<void> {
    setState({ step: 'start' });
    const file = await pickTextFile(services);
    if (file)
      setState({ step: 'preview', fileName: file.name, preview: await previewText(file.text) });
    else setState({ step: 'cancelled' });
  }

  async function updatePreview(createPreview: () => Promise<Preview>): Promise<void> {
    if (state.step === 'preview') setState({ ...state, preview: await createPreview() });
  }

  async function saveFile(writeRecords: WriteRecords): Promise<void> {
    setState({ step: 'saving', fraction: 0 });
    try {
      const addedEntryCount = await writeRecords((fraction) =>
        setState({ step: 'saving', fraction }),
      );
      services.haptics.playSuccess();
      setState({ step: 'done', addedEntryCount });
    } catch (error) {
      setState(state);
      throw error;
    }
  }

  const fallbackKey = state.step === 'preview' ? 'errors.saveFailed' : 'errors.fileReadFailed';
  return {
    state,
    isBusy: task.status === 'pending',
    errorMessage: task.error && describeError(t, task.error, fallbackKey),
    chooseFile: () => task.run(chooseFile),
    updatePreview: (createPreview) => task.run(() => updatePreview(createPreview)),
    saveFile: (writeRecords) => task.run(() => saveFile(writeRecords)),
  };
}
