import { flattenCategoryTree, formatCategoryNames, searchCategories } from '../categoryTree';

const categories = [
  { id: 3, name: 'Céramique', parentId: 2 },
  { id: 1, name: 'Home', parentId: null },
  { id: 4, name: 'Kids’ Room', parentId: null },
  { id: 2, name: 'Kitchen', parentId: 1 },
];
const nodes = flattenCategoryTree(categories);

test('lists each category directly after its ancestors', () => {
  expect(nodes.map(node => [...node.ancestorNames, node.name].join('/'))).toEqual([
    'Home',
    'Home/Kitchen',
    'Home/Kitchen/Céramique',
    'Kids’ Room',
  ]);
});

test('keeps a category whose parent is missing', () => {
  expect(flattenCategoryTree([{ id: 1, name: 'Sale', parentId: 9 }])).toHaveLength(1);
});

test.each([
  ['CERAM', [3]],
  ["kids' ", [4]],
  ['kitchen', [2, 3]],
  ['céra home', [3]],
])('searching for %j finds %j', (search, expectedIds) => {
  expect(searchCategories(nodes, search).map(node => node.id)).toEqual(expectedIds);
});

test('counts the selection while the names are unknown', () => {
  expect(formatCategoryNames([1, 2], undefined)).toBe('2 categories');
});
