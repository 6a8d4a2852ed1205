import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/context/LocaleContext';
import { useFeedback } from '@/hooks/useFeedback';
import { useTask } from '@/hooks/useTask';
import { useWrite } from '@/hooks/useWrite';
import { savePersonalInput } from '@/operations/personalInputs';

const SUGGESTIONS = ['coffee', 'alcohol', 'dairy', 'spicyFood'] as const;

export function InputSuggestions(): ReactNode {
  const { t } = useLocale();
  const { showWriteError } = useFeedback();
  const task = useTask();
  const runSave = useWrite(savePersonalInput);
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {SUGGESTIONS.map((suggestion) => {
        const name = t(`personalInputs.suggestions.${suggestion}.name`);
        const unit = t(`personalInputs.suggestions.${suggestion}.unit`);
        return (
          <Touchable
            key={suggestion}
            aria-label={t('personalInputs.addSuggestion', { name })}
            onPress={() =>
              task.run(() => runSave({ name, unit, archived: false }).catch(showWriteError))
            }
            className="min-w-[45%] flex-row items-center justify-center gap-1 rounded-full bg-primary/10 px-3.5"
          >
            <Icon name="add" size={18} color="primary" />
            <AppText variant="action" tone="primary">
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
