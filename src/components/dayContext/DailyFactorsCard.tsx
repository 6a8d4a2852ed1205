import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ListCard } from '@/components/ui/ListCard';
import { SelectRow } from '@/components/ui/SelectRow';
import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import {
  MAX_FIBRE_MEALS,
  MAX_SLEEP_HOURS,
  MAX_WATER_GLASSES,
  SLEEP_STEP_HOURS,
  STRESS_LEVELS,
} from '@/domain/limits';
import { convertGlasses } from '@/domain/settings';
import type { DayContextFormValues } from '@/operations/dayContexts';
import { joinParts } from '@/utils/text';

import { CounterRow } from './CounterRow';
import { ExerciseRow } from './ExerciseRow';
import { FACTOR_BADGES } from './factorBadges';

const COMMON_SLEEP_HOURS = 6.5;
const SLEEP_OPTIONS = Array.from(
  { length: MAX_SLEEP_HOURS / SLEEP_STEP_HOURS + 1 },
  (_, index) => index * SLEEP_STEP_HOURS,
);

export function DailyFactorsCard({
  control,
}: {
  control: Control<DayContextFormValues>;
}): ReactNode {
  const { t } = useLocale();
  const { waterUnit } = useSettings();
  const { field: water } = useController({ control, name: 'waterGlasses' });
  const { field: fibre } = useController({ control, name: 'fibreMeals' });
  const { field: sleep } = useController({ control, name: 'sleepHours' });
  const { field: stress } = useController({ control, name: 'stress' });

  return (
    <ListCard>
      <CounterRow
        {...FACTOR_BADGES.waterGlasses}
        name={t('factors.waterGlasses')}
        unit={
          waterUnit === 'ml'
            ? t('factorUnits.ml')
            : t('dayContext.glassUnit', { count: water.value ?? 0 })
        }
        value={water.value}
        displayedValue={water.value && convertGlasses(water.value, waterUnit)}
        maximum={MAX_WATER_GLASSES}
        isNullable
        onChange={water.onChange}
      />
      <CounterRow
        {...FACTOR_BADGES.fibreMeals}
        name={t('factors.fibreMeals')}

        value={fibre.value}
        maximum={MAX_FIBRE_MEALS}
        isNullable
        onChange={fibre.onChange}
      />
      <ExerciseRow control={control} />
      <SelectRow
        {...FACTOR_BADGES.sleepHours}
        subtitle={t('dayContext.lastNight')}
        label={t('factors.sleepHours')}
        options={[null, ...SLEEP_OPTIONS]}
        getOptionLabel={(value) =>
          value === null ? t('common.notRecorded') : t('units.hours', { value })
        }
        value={sleep.value}
        initialScrollIndex={
          sleep.value === null ? SLEEP_OPTIONS.indexOf(COMMON_SLEEP_HOURS) : undefined
        }
        onChange={sleep.onChange}
      />
      <SelectRow
        {...FACTOR_BADGES.stress}
        label={t('factors.stress')}
        options={[null, ...STRESS_LEVELS]}
        getOptionLabel={(level) =>
          level === null
            ? t('common.notRecorded')
            : joinParts([String(level), t(`dayContext.stressLevels.${level}`)])
        }
        value={STRESS_LEVELS.find((level) => level === stress.value) ?? null}
        onChange={(level) => stress.onChange(level)}
      />
    </ListCard>
  );
}
