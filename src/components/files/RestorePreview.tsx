import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { ValueRow } from '@/components/ui/ValueRow';
import { useLocale } from '@/context/LocaleContext';
import type { Backup } from '@/domain/backup/backupFile';
import type { RestorePlan } from '@/domain/backup/planRestore';
import { extractLocalDate } from '@/domain/dates';
import { getEntryDate } from '@/domain/entries';
import type { Locale } from '@/utils/locale';
import { formatList, joinParts } from '@/utils/text';

const PREVIEWED_TABLES = ['entries', 'dayContexts', 'personalInputs', 'reminders'] as const;

function describeOverLimit(
  { t, formatDate, formatTime }: Locale,
  { entries, personalInputs, reminders }: RestorePlan,
): string {
  const dates = [...new Set(entries.overLimit.map(getEntryDate))].map((date) =>
    formatDate(date, 'shortDayMonthYear'),
  );
  const names = personalInputs.overLimit.map(({ name }) => name);
  const times = reminders.overLimit.map(formatTime);
  return joinParts(
    [
      dates.length > 0 &&
        t('restore.entriesOverLimit', {
          count: entries.overLimit.length,
          dates: formatList(t, dates),
        }),
      names.length > 0 && t('restore.inputsOverLimit', { names: formatList(t, names) }),
      times.length > 0 && t('restore.remindersOverLimit', { times: formatList(t, times) }),
    ],
    '\n',
  );
}

type RestorePreviewProps = { backup: Backup; plan: RestorePlan };

export function RestorePreview({ backup, plan }: RestorePreviewProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const overLimitText = describeOverLimit(locale, plan);
  return (
    <>
      <ListCard
        title={t('restore.madeOn', {
          date: locale.formatDate(extractLocalDate(backup.createdAt), 'dayMonthYear'),
        })}
      >
        {PREVIEWED_TABLES.map((table) => {
          const { added, updated } = plan[table];
          const changes = joinParts([
            added.length > 0 && t('restore.added', { count: added.length }),
            updated.length > 0 && t('restore.updated', { count: updated.length }),
          ]);
          return (
            <ValueRow
              key={table}
              label={t(`restore.tables.${table}`)}
              value={changes || t('restore.unchanged')}
            />
          );
        })}
      </ListCard>
      {overLimitText ? (
        <Notice
          icon="warning"
          color="hard"
          title={t('restore.overLimitTitle')}
          body={overLimitText}
        />
      ) : null}
      <Notice body={t('restore.rules')} />
    </>
  );
}
