import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocale } from '@/context/LocaleContext';
import { URGENCIES } from '@/domain/records';
import { useLayout } from '@/hooks/useLayout';

import type { EntryFormValues } from './entryFormValues';

export function EffortFields({ control }: { control: Control<EntryFormValues> }): ReactNode {
  const { t } = useLocale();
  const { isCompact } = useLayout();
  const { field: urgency } = useController({ control, name: 'urgency' });
  const { field: straining } = useController({ control, name: 'straining' });
  return (
    <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
      <Field label={t('entry.urgency')} className={isCompact ? '' : 'flex-1'}>
        <SegmentedControl
          label={t('entry.urgency')}
          options={URGENCIES}
          getOptionLabel={(option) => t(`entry.urgencies.${option}`)}
          value={urgency.value}
          onChange={urgency.onChange}
        />
      </Field>
      <Field label={t('entry.straining')} className={isCompact ? '' : 'w-[37%]'}>
        <SegmentedControl
          label={t('entry.straining')}
          options={[false, true]}
          getOptionLabel={(option) => t(option ? 'common.yes' : 'common.no')}
          value={straining.value}
          onChange={straining.onChange}
        />
      </Field>
    </View>
  );
}
