import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ReportRangeField } from '@/components/report/ReportRangeField';
import { ReportSummary } from '@/components/report/ReportSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLocale } from '@/context/LocaleContext';
import { useServices } from '@/context/ServicesContext';
import { createRange } from '@/domain/dates';
import type { ReportOptions } from '@/domain/report';
import { useToday } from '@/hooks/useClock';
import { useReport } from '@/hooks/useDiary';
import { useFeedback } from '@/hooks/useFeedback';
import { useTask } from '@/hooks/useTask';
import { shareReport } from '@/operations/shareReport';

const DEFAULT_DAY_COUNT = 30;
const OPTION_NAMES = ['includeNotes', 'includeMedications', 'includePeriod'] as const;

export default function ReportScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const { showSuccess } = useFeedback();
  const task = useTask();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [options, setOptions] = useState<ReportOptions>({});
  const range = createRange(useToday(), dayCount);
  const reportQuery = useReport(range);

  async function handleCreate(): Promise<void> {
    if (!reportQuery.data) return;
    await shareReport(services, locale, reportQuery.data, options);
    showSuccess(t('report.created'));
  }

  const footer = (
    <>
      <ErrorText message={task.error && t('errors.fileWriteFailed')} />
      <Button
        icon="share-outline"
        label={t('report.create')}
        isDisabled={!reportQuery.data?.trends.loggedDayCount}
        isBusy={task.status === 'pending'}
        onPress={() => task.run(handleCreate)}
      />
    </>
  );
  return (
    <StackScreen title={t('report.title')} footer={footer}>
      <ReportRangeField range={range} onDayCountChange={setDayCount} />
      <Field label={t('report.include')} className="pb-1">
        <View className="flex-row flex-wrap gap-2">
          {OPTION_NAMES.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`report.options.${name}`)}
              isSelected={options[name] === true}
              onPress={() => setOptions({ ...options, [name]: !options[name] })}
            />
          ))}
        </View>
      </Field>
      <QueryContent query={reportQuery}>
        {(report) => <ReportSummary report={report} />}
      </QueryContent>
      <AppText variant="secondary" className="px-1">
        {t('report.footnote')}
      </AppText>
    </StackScreen>
  );
}
