import type { Category } from '../../../src/features/products/products.schema';
import type { FakeStore } from '../FakeStore';

export type CategoryRecord = Category;

export function addCategory(store: FakeStore, overrides: Partial<CategoryRecord>): CategoryRecord {
  const id = store.allocateId();
  const category = { id, name: `Category ${id}`, parentId: null, ...overrides };
  store.categories.push(category);
  return category;
}

/** Returns `categoryId` and the ids of its descendants. */
export function listCategorySubtreeIds(store: FakeStore, categoryId: number): number[] {
  const children = store.categories.filter(category => category.parentId === categoryId);
  return [categoryId, ...children.flatMap(child => listCategorySubtreeIds(store, child.id))];
}
