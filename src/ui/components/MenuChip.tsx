import { useState, type ReactElement } from 'react';

import type { SelectionProps } from '../selection';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

interface MenuChipProps<Value> extends SelectionProps<Value> {
  title: string;
  variant?: 'default' | 'onHeader';
}

/** A chip that shows the current option and opens a sheet of the others. */
export function MenuChip<Value>({
  title,
  options,
  value,
  onChange,
  variant,
}: MenuChipProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = options.find(option => option.value === value)?.label ?? title;

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        variant={variant}
        hasMenu
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
