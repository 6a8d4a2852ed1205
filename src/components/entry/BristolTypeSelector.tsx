import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BristolIcon } from '@/components/bristol/BristolIcon';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Selectable } from '@/components/ui/Selectable';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/context/LocaleContext';
import { BRISTOL_TYPES, getBristolGroup, type BristolType } from '@/domain/bristol';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/utils/color';

type BristolTypeSelectorProps = {
  value: BristolType | null;
  onChange: (bristolType: BristolType) => void;
};

export const BristolTypeSelector = memo(function BristolTypeSelector({
  value,
  onChange,
}: BristolTypeSelectorProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();

  function renderCard(bristolType: BristolType): ReactNode {
    const isSelected = bristolType === value;
    const hue = colors[getBristolGroup(bristolType)];
    const title = t('bristol.type', { type: bristolType });
    return (
      <View key={bristolType} className={`p-[3px] ${isLargeText ? 'w-1/2' : 'w-1/4'}`}>
        <Selectable
          role="radio"
          aria-label={`${title}, ${t(`bristol.descriptions.${bristolType}`)}`}
          isSelected={isSelected}
          onPress={() => onChange(bristolType)}
          style={
            isSelected
              ? { backgroundColor: createTint(hue), borderColor: hue }
              : { backgroundColor: colors.card, borderColor: colors.border }
          }
          className={`grow items-center rounded-2xl ${isSelected ? 'border-2 py-2' : 'border py-[9px]'}`}
        >
          <BristolIcon bristolType={bristolType} width={54} />
          <AppText variant="action">{title}</AppText>
          <AppText variant="caption" className="text-center">
            {t(`bristol.names.${bristolType}`)}
          </AppText>
          {isSelected && (
            <View
              style={{ backgroundColor: hue }}
              className="absolute -right-1.5 -top-1.5 h-[22px] w-[22px] items-center justify-center rounded-full"
            >
              <Icon name="checkmark" size={15} color="primary-foreground" />
            </View>
          )}
        </Selectable>
      </View>
    );
  }

  return (
    <Field label={t('entry.bristolType')}>
      <View role="radiogroup" className="-m-[3px] flex-row flex-wrap justify-center">
        {BRISTOL_TYPES.map(renderCard)}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 pt-1">
        {value && (
          <Tag
            tone="foreground"
            color={getBristolGroup(value)}
            label={t(`bristol.groups.${getBristolGroup(value)}`)}
          />
        )}
        <AppText tone={value ? 'foreground' : 'muted-foreground'} className="shrink text-center">
          {t(value ? `bristol.descriptions.${value}` : 'entry.chooseType')}
        </AppText>
      </View>
    </Field>
  );
});
