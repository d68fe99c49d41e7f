import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '../../../ui/components/CheckMark';
import { Divider } from '../../../ui/components/Divider';
import { Icon } from '../../../ui/components/Icon';
import { InfoRow } from '../../../ui/components/InfoRow';
import { Touchable } from '../../../ui/components/Touchable';
import { spacing } from '../../../ui/tokens';

const MAX_INDENT_LEVEL = 4;

interface CategoryRowProps {
  name: string;
  ancestorNames?: string[];
  /** Search results lack their parent rows, so they show a path instead of an indent. */
  isSearchResult?: boolean;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function CategoryRow({
  name,
  ancestorNames = [],
  isSearchResult = false,
  role,
  isChecked,
  onPress,
}: CategoryRowProps): ReactElement {
  const indentLevel = isSearchResult ? 0 : Math.min(ancestorNames.length, MAX_INDENT_LEVEL);
  const path = ancestorNames.join(' › ');

  return (
    <Touchable
      role={role}
      aria-label={name}
      aria-checked={isChecked}
      accessibilityHint={path ? `In ${ancestorNames.join(', ')}` : undefined}
      onPress={onPress}
      style={{ paddingLeft: Math.max(0, indentLevel - 1) * spacing.xl }}
    >
      <InfoRow
        title={name}
        subtitle={isSearchResult ? path : null}
        leading={
          indentLevel > 0 && <Icon name="return-down-forward" size="sm" color="inputBorder" />
        }
        trailing={(isChecked || role === 'checkbox') && <CheckMark isChecked={isChecked} />}
        style={styles.row}
      />
      <Divider />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.sm },
});
