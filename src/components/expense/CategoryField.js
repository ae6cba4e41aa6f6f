import { useState } from 'react';

import { EXPENSE_CATEGORIES } from '../../domain/document/enums';
import { useOverlays } from '../../hooks/useOverlays';
import { EXPENSE_CATEGORY_DETAILS } from '../../presenters/expenseCategories';
import Chip from '../common/Chip';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import RadioChip from '../forms/RadioChip';
import { useFormField } from '../forms/useFormField';

const LEADING_CATEGORIES = ['transport', 'supplies', 'clothing', 'other'];
const ALL_CATEGORIES = [...new Set([...LEADING_CATEGORIES, ...EXPENSE_CATEGORIES])];

/** The leading categories. "More" shows the rest, as does an expense that has one of them. */
export default function CategoryField() {
  const { blockTouches } = useOverlays();
  const { value, setValue } = useFormField('category');
  const [isExpanded, setIsExpanded] = useState(!LEADING_CATEGORIES.includes(value));

  function showAllCategories() {
    blockTouches();
    setIsExpanded(true);
  }

  return (
    <Field label="Category" hint={`${EXPENSE_CATEGORY_DETAILS[value].account} in your books.`}>
      <ChipGroup role="radiogroup" aria-label="Category">
        {(isExpanded ? ALL_CATEGORIES : LEADING_CATEGORIES).map((category) => (
          <RadioChip
            key={category}
            icon={EXPENSE_CATEGORY_DETAILS[category].icon}
            label={EXPENSE_CATEGORY_DETAILS[category].label}
            isSelected={category === value}
            onPress={() => setValue(category)}
          />
        ))}
        {!isExpanded && (
          <Chip label="More" aria-label="More categories" hasMenu onPress={showAllCategories} />
        )}
      </ChipGroup>
    </Field>
  );
}
