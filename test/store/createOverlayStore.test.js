import { createOverlayStore } from '../../src/store/createOverlayStore';

test.each([true, false])('showDialog resolves to the answer %s', async (isConfirmed) => {
  const { actions } = createOverlayStore().getState();
  const answerPromise = actions.showDialog({ title: 'Delete?' });
  actions.closeDialog(isConfirmed);

  expect(await answerPromise).toBe(isConfirmed);
});

test('a second dialog cancels the first', async () => {
  const { actions } = createOverlayStore().getState();
  const answerPromise = actions.showDialog({ title: 'Delete?' });
  actions.showDialog({ title: 'Discard?' });

  expect(await answerPromise).toBe(false);
});

test('the exit of an earlier sheet does not remove a newer one', () => {
  const { getState } = createOverlayStore();
  const { actions } = getState();
  actions.openSheet({ title: 'Date' });
  const earlierSheetId = getState().sheet.id;
  actions.closeSheet();
  actions.openSheet({ title: 'Workplace' });
  actions.removeSheet(earlierSheetId);

  expect(getState()).toMatchObject({ sheet: { title: 'Workplace' }, isSheetOpen: true });
});
