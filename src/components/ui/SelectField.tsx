import { useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStateListener } from '@/context/useAppStateListener';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { createTint } from '@/utils/color';

import { createAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ITEM_HEIGHT = 44;
const VISIBLE_ITEM_COUNT = 6;

type Item<Value> = { key: string; label: string; option: Value };

export type SelectFieldProps<Value> = {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  /** The list opens scrolled to this index instead of to `value`. */
  initialScrollIndex?: number;
  onChange: (value: Value) => void;
};

export function SelectField<Value>({
  label,
  options,
  getOptionLabel,
  value,
  initialScrollIndex,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const itemHeight = ITEM_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const insets = useSafeAreaInsets();
  const dropdown = useRef<IDropdownRef>(null);
  // The list is a native modal, which would stay above the lock screen.
  useAppStateListener(() => dropdown.current?.close());

  const items = options.map((option) => ({
    key: String(option),
    label: getOptionLabel(option),
    option,
  }));
  const borderStyle = { borderWidth: 1, borderColor: colors.border, borderRadius: 12 };

  function selectItem(item: Item<Value>): void {
    dropdown.current?.close();
    onChange(item.option);
  }

  function selectAdjacent(step: number): void {
    const item = items[options.indexOf(value) + step];
    if (item) onChange(item.option);
  }

  // VoiceOver cannot reach the items of the library's list, so the field itself is adjustable.
  return (
    <View
      className={isLargeText ? 'w-full' : 'w-[148px]'}
      {...createAdjustableProps(label, getOptionLabel(value), selectAdjacent)}
    >
      <Dropdown
        ref={dropdown}
        data={items}
        labelField="label"
        valueField="key"
        value={String(value)}
        // Without confirmSelectItem, the library displays a choice even if `value` does not change.
        confirmSelectItem
        onConfirmSelectItem={selectItem}
        onChange={selectItem}
        placeholder=""
        inverted={false}
        maxHeight={(VISIBLE_ITEM_COUNT + 0.5) * itemHeight}
        autoScroll={false}
        flatListProps={{
          accessibilityLabel: label,
          initialScrollIndex: Math.max(
            0,
            Math.min(
              initialScrollIndex ?? options.indexOf(value) - 2,
              items.length - VISIBLE_ITEM_COUNT,
            ),
          ),
          getItemLayout: (_items, index) => ({
            index,
            length: itemHeight,
            offset: index * itemHeight,
          }),
        }}
        activeColor={createTint(colors.primary)}
        style={{ ...borderStyle, backgroundColor: colors.muted, paddingRight: 10 }}
        containerStyle={{
          ...borderStyle,
          backgroundColor: colors.card,
          overflow: 'hidden',
          marginBottom: insets.bottom,
        }}
        selectedTextStyle={{
          color: colors.foreground,
          fontSize: 15,
          lineHeight: 22,
          fontWeight: '500',
          paddingVertical: 11,
          paddingLeft: 12,
        }}
        renderRightIcon={() => <Icon name="chevron-down" size={18} />}
        renderItem={(item: Item<Value>, isSelected) => (
          <View
            style={{ height: itemHeight }}
            className="flex-row items-center justify-between px-3"
          >
            <AppText tone={isSelected ? 'primary' : 'foreground'} className="shrink">
              {item.label}
            </AppText>
            {isSelected && <Icon name="checkmark" size={16} color="primary" />}
          </View>
        )}
      />
    </View>
  );
}
