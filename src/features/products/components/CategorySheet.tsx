import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../../ui/components/Button';
import { MessageState } from '../../../ui/components/MessageState';
import { SearchField } from '../../../ui/components/SearchField';
import { Sheet } from '../../../ui/components/Sheet';
import { QueryPlaceholder } from '../../connection/components/QueryPlaceholder';
import { flattenCategoryTree, searchCategories } from '../categoryTree';
import type { Category } from '../products.schema';
import { useCategories } from '../useCategories';
import { CategoryRow } from './CategoryRow';

/** A fixed height keeps the search field still while the results change. */
const LIST_HEIGHT_RATIO = 0.55;

interface CategoryListProps {
  selectedIds: readonly number[];
  onPressCategory: (category: Category) => void;
  /** Makes the list a choice of one category, with an "All categories" row. */
  onPressAll?: () => void;
}

interface CategorySheetProps extends CategoryListProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function CategorySheet({
  isVisible,
  title,
  onClose,
  ...listProps
}: CategorySheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isScrollable={false}
      onRequestClose={onClose}
      footer={listProps.onPressAll ? undefined : <Button label="Done" onPress={onClose} />}
    >
      <CategoryList {...listProps} />
    </Sheet>
  );
}

function CategoryList({
  selectedIds,
  onPressCategory,
  onPressAll,
}: CategoryListProps): ReactElement {
  const { height } = useWindowDimensions();
  const query = useCategories();
  const [search, setSearch] = useState('');
  const nodes = useMemo(() => flattenCategoryTree(query.data ?? []), [query.data]);
  const isSearching = search.trim() !== '';

  function renderEmptyList(): ReactElement {
    if (query.data === undefined) return <QueryPlaceholder query={query} />;
    return isSearching ? (
      <MessageState icon="search-outline" title="No matches" detail="Try another name." />
    ) : (
      <MessageState
        icon="albums-outline"
        title="No categories yet"
        detail="Create them in WordPress, under Products → Categories."
      />
    );
  }

  return (
    <>
      <SearchField placeholder="Search categories" value={search} onChangeText={setSearch} />
      <FlatList
        data={searchCategories(nodes, search)}
        keyExtractor={node => String(node.id)}
        renderItem={({ item }) => (
          <CategoryRow
            name={item.name}
            ancestorNames={item.ancestorNames}
            isSearchResult={isSearching}
            role={onPressAll ? 'radio' : 'checkbox'}
            isChecked={selectedIds.includes(item.id)}
            onPress={() => onPressCategory(item)}
          />
        )}
        ListHeaderComponent={
          onPressAll && !isSearching ? (
            <CategoryRow
              name="All categories"
              role="radio"
              isChecked={selectedIds.length === 0}
              onPress={onPressAll}
            />
          ) : undefined
        }
        ListEmptyComponent={renderEmptyList()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={[styles.list, { height: height * LIST_HEIGHT_RATIO }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
});
