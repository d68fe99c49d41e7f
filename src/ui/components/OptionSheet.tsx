import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectionOption } from '../selection';
import { sizes, spacing, type Tone } from '../tokens';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { InfoRow } from './InfoRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetOption<Value> extends SelectionOption<Value> {
  description?: string;
  icon?: IconName;
  tone?: Tone;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  /** Marks the current option. Omit it for a menu of actions. */
  value?: Value;
  /** Called after the sheet is dismissed, so it can open a dialog or a picker. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const pressedOption = useRef<SheetOption<Value> | null>(null);

  function handleDismissed(): void {
    const option = pressedOption.current;
    pressedOption.current = null;
    if (option) onSelect(option.value);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onRequestClose={onClose}
      onDismissed={handleDismissed}
    >
      <View>
        {options.map((option, index) => (
          <View key={String(option.value)}>
            {index > 0 && <Divider />}
            <OptionRow
              option={option}
              isSelected={option.value === value}
              onPress={() => {
                pressedOption.current = option;
                onClose();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

interface OptionRowProps {
  option: SheetOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  const { label, description, icon, tone, isDisabled } = option;

  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      accessibilityHint={description}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <InfoRow
        title={label}
        subtitle={description}
        leading={
          icon && (
            <IconTile icon={icon} color={tone} background={tone ? `${tone}Surface` : 'surface'} />
          )
        }
        trailing={isSelected && <Icon name="checkmark-circle" size="lg" />}
        style={styles.row}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.md },
});
