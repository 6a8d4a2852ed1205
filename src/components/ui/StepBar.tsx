import type { ReactNode } from 'react';
import { View } from 'react-native';

type StepBarProps = { label: string; completedCount: number; stepCount: number };

export function StepBar({ label, completedCount, stepCount }: StepBarProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} className="flex-row gap-1.5">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < completedCount ? 'bg-primary' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
