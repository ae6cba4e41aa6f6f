import {
  addMenuItem,
  deleteMenuItem,
  getSelectableMenu,
  listActiveMenuItems,
  listArchivedMenuItems,
  reorderMenuItems,
  updateMenuItem,
} from '../../../src/domain/edits/menu';
import { appendWorkplace, buildAppData, createContext } from '../../builders';

const ITEMS = [
  { name: 'Used', priceYen: 3000 },
  { name: 'Unused', priceYen: 4000 },
];
const appData = appendWorkplace(
  buildAppData({
    courses: ITEMS,
    options: ITEMS,
    treatments: [{ courseName: 'Used', optionNames: ['Used'] }],
  }),
  { options: [{}] },
);
const workplaceId = appData.meta.activeWorkplaceId;

describe.each(['courses', 'options'])('%s', (collectionName) => {
  const [used, unused] = appData[collectionName].map(({ id }) => ({ collectionName, id }));
  const archivedAppData = deleteMenuItem(appData, used);

  function listNames(nextAppData) {
    const getName = (item) => item.name;
    return {
      active: listActiveMenuItems(nextAppData, collectionName, workplaceId).map(getName),
      archived: listArchivedMenuItems(nextAppData, collectionName, workplaceId).map(getName),
    };
  }

  test('a new item is listed last', () => {
    const request = { collectionName, workplaceId, fields: { name: 'New' } };
    expect(listNames(addMenuItem(appData, request, createContext())).active).toEqual([
      'Used',
      'Unused',
      'New',
    ]);
  });

  test('items follow the order given to reorderMenuItems', () => {
    const request = { collectionName, orderedIds: [unused.id, used.id] };
    expect(listNames(reorderMenuItems(appData, request)).active).toEqual(['Unused', 'Used']);
  });

  test('deleting removes an unused item', () => {
    expect(listNames(deleteMenuItem(appData, unused))).toEqual({ active: ['Used'], archived: [] });
  });

  test('deleting archives an item that a treatment uses', () => {
    expect(listNames(archivedAppData)).toEqual({ active: ['Unused'], archived: ['Used'] });
  });

  test('an archived item can return to the menu', () => {
    expect(updateMenuItem(archivedAppData, { ...used, fields: { archived: false } })).toEqual(
      appData,
    );
  });

  test('editing an item changes no treatment', () => {
    const nextAppData = updateMenuItem(appData, { ...used, fields: { priceYen: 9000 } });
    expect(nextAppData.treatments).toBe(appData.treatments);
  });

  test('a new treatment is offered no archived item', () => {
    const menu = getSelectableMenu(archivedAppData, workplaceId);
    expect(menu[collectionName]).toMatchObject([{ name: 'Unused' }]);
  });

  test('an edited treatment is offered its own archived item as it was logged', () => {
    const fields = { name: 'Renamed', priceYen: 9000 };
    const nextAppData = updateMenuItem(archivedAppData, { ...used, fields });
    const menu = getSelectableMenu(nextAppData, workplaceId, appData.treatments[0]);
    expect(menu[collectionName]).toMatchObject(ITEMS);
  });
});
