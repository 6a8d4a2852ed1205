import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { MessageCard } from '@/components/ui/MessageCard';
import { useLocale } from '@/context/LocaleContext';
import { MAX_ACTIVE_PERSONAL_INPUTS } from '@/domain/limits';
import { selectActiveInputs } from '@/domain/personalInputs';
import type { PersonalInput } from '@/domain/records';

import { InputSuggestions } from './InputSuggestions';

function renderRow({ id, name, unit, archived }: PersonalInput): ReactNode {
  return (
    <LinkRow
      key={id}
      icon={archived ? 'archive' : 'pricetag'}
      color={archived ? 'muted-foreground' : 'primary'}
      title={name}
      subtitle={unit}
      onPress={() => router.navigate({ pathname: '/personal-input', params: { id } })}
    />
  );
}

export function PersonalInputList({ inputs }: { inputs: PersonalInput[] }): ReactNode {
  const { t } = useLocale();
  if (inputs.length === 0) {
    return (
      <MessageCard
        icon="pricetags"
        tileIcons={['cafe', 'wine', 'ice-cream', 'flame']}
        title={t('personalInputs.emptyTitle')}
        body={t('personalInputs.emptyBody')}
      >
        <InputSuggestions />
      </MessageCard>
    );
  }

  const activeInputs = selectActiveInputs(inputs);
  const archivedInputs = inputs.filter(({ archived }) => archived);
  const activeCountText = t('common.fraction', {
    value: activeInputs.length,
    total: MAX_ACTIVE_PERSONAL_INPUTS,
  });
  return (
    <>
      {activeInputs.length > 0 && (
        <Field
          label={t('personalInputs.active')}
          trailing={<AppText variant="caption">{activeCountText}</AppText>}
        >
          <ListCard>{activeInputs.map(renderRow)}</ListCard>
        </Field>
      )}
      {archivedInputs.length > 0 && (
        <Field label={t('personalInputs.archived')}>
          <ListCard>{archivedInputs.map(renderRow)}</ListCard>
          <AppText variant="secondary">{t('personalInputs.archivedHint')}</AppText>
        </Field>
      )}
    </>
  );
}
