import { formatCount } from '../../core/format/formatCount';
import type { Category } from './products.schema';

export interface CategoryNode extends Category {
  /** From the top level down. */
  ancestorNames: string[];
}

/** Orders `categories` depth first. A category whose parent is missing is a top-level one. */
export function flattenCategoryTree(categories: readonly Category[]): CategoryNode[] {
  const categoryIds = new Set<number | null>(categories.map(category => category.id));
  const childrenByParentId = new Map<number | null, Category[]>();
  for (const category of categories) {
    const parentId = categoryIds.has(category.parentId) ? category.parentId : null;
    const siblings = childrenByParentId.get(parentId) ?? [];
    siblings.push(category);
    childrenByParentId.set(parentId, siblings);
  }

  function listSubtree(parentId: number | null, ancestorNames: string[]): CategoryNode[] {
    return (childrenByParentId.get(parentId) ?? []).flatMap(category => [
      { ...category, ancestorNames },
      ...listSubtree(category.id, [...ancestorNames, category.name]),
    ]);
  }
  return listSubtree(null, []);
}

/** Ignores case, accents, and the curly apostrophe that iOS substitutes while typing. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

/** Returns the categories whose name or ancestors contain every word of `search`. */
export function searchCategories(nodes: readonly CategoryNode[], search: string): CategoryNode[] {
  const words = normalizeSearchText(search).split(/\s+/);
  return nodes.filter(({ name, ancestorNames }) => {
    const path = normalizeSearchText([...ancestorNames, name].join(' '));
    return words.every(word => path.includes(word));
  });
}

/** Returns the names of `categoryIds`, or their count while `categories` lacks any of them. */
export function formatCategoryNames(
  categoryIds: readonly number[],
  categories: readonly Category[] = [],
): string {
  const names = categoryIds.flatMap(
    categoryId => categories.find(({ id }) => id === categoryId)?.name ?? [],
  );
  if (names.length < categoryIds.length)
    return formatCount(categoryIds.length, 'category', 'categories');
  return names.join(', ') || 'None';
}
