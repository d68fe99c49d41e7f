import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { ChipRow } from '../../../ui/components/ChipRow';
import { Icon } from '../../../ui/components/Icon';
import { SearchField } from '../../../ui/components/SearchField';
import { Touchable } from '../../../ui/components/Touchable';
import type { SelectionOption } from '../../../ui/selection';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';
import { createThemedStyles } from '../../../ui/useTheme';
import type { StockFilter } from '../products.schema';
import type { ProductFilters } from '../useProductList';
import { CategorySheet } from './CategorySheet';

const STOCK_OPTIONS: SelectionOption<StockFilter | null>[] = [
  { value: null, label: 'All' },
  { value: 'instock', label: 'In stock' },
  { value: 'low', label: 'Low' },
  { value: 'out', label: 'Out' },
];

interface ProductFilterBarProps {
  filters: ProductFilters;
  onChange: (changes: Partial<ProductFilters>) => void;
}

export function ProductFilterBar({ filters, onChange }: ProductFilterBarProps): ReactElement {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { search, category, stock } = filters;
  const categoryColor = category ? 'onPrimary' : 'text';

  function selectCategory(nextCategory: ProductFilters['category']): void {
    onChange({ category: nextCategory });
    setIsSheetVisible(false);
  }

  return (
    <>
      <View style={[styles.controls, !isCompactLayout && styles.controlRow]}>
        <SearchField
          placeholder="Name or SKU"
          value={search}
          onChangeText={text => onChange({ search: text })}
          style={!isCompactLayout && styles.search}
        />
        <Touchable
          aria-label={`Category: ${category?.name ?? 'All'}`}
          onPress={() => setIsSheetVisible(true)}
          style={[
            styles.categoryButton,
            !isCompactLayout && styles.inlineCategoryButton,
            category && styles.activeCategoryButton,
          ]}
        >
          <Icon name="options-outline" color={categoryColor} />
          <AppText variant="label" color={categoryColor} numberOfLines={1} style={styles.label}>
            {category?.name ?? 'Category'}
          </AppText>
        </Touchable>
      </View>
      <ChipRow
        options={STOCK_OPTIONS}
        value={stock}
        onChange={value => onChange({ stock: value })}
      />
      <CategorySheet
        isVisible={isSheetVisible}
        title="Filter by category"
        selectedIds={category ? [category.id] : []}
        onPressCategory={selectCategory}
        onPressAll={() => selectCategory(null)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: { gap: spacing.sm },
  controlRow: { flexDirection: 'row' },
  search: { flex: 1 },
  categoryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  inlineCategoryButton: { maxWidth: '42%' },
  activeCategoryButton: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
