import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';
import { formatCategoryNames } from '../categoryTree';
import type { ProductFormValues } from '../productForm.schema';
import type { Category } from '../products.schema';
import { useCategories } from '../useCategories';
import { CategorySheet } from './CategorySheet';

/** The `categoryIds` field of the surrounding FormProvider. */
export function CategoryField(): ReactElement {
  const styles = useStyles();
  const categories = useCategories().data;
  const { value: categoryIds, onChange } = useController<ProductFormValues, 'categoryIds'>({
    name: 'categoryIds',
  }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const names = formatCategoryNames(categoryIds, categories);

  // A category that was deleted in the store has no row to clear it, so a change drops it.
  function toggleCategory({ id }: Category): void {
    const otherIds = categoryIds.filter(
      categoryId => categoryId !== id && categories?.some(category => category.id === categoryId),
    );
    onChange(categoryIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">Categories</AppText>
      <Touchable
        aria-label={`Categories: ${names}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
        style={styles.box}
      >
        <AppText
          variant="input"
          color={categoryIds.length > 0 ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {names}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <CategorySheet
        isVisible={isSheetVisible}
        title="Choose categories"
        selectedIds={categoryIds}
        onPressCategory={toggleCategory}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  value: { flex: 1 },
}));
