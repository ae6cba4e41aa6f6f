import { EXPENSE_CATEGORIES } from '../../src/domain/document/enums';
import { EXPENSE_CATEGORY_DETAILS } from '../../src/presenters/expenseCategories';

test.each(EXPENSE_CATEGORIES)('%s has a label, an icon and an account', (category) => {
  expect(EXPENSE_CATEGORY_DETAILS[category]).toMatchObject({
    label: expect.any(String),
    icon: expect.stringMatching(/-outline$/),
    account: expect.any(String),
  });
});
