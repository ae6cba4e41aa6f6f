import { z } from 'zod';

import { nameInput } from './inputSchemas';

/** Returns what a reader sees of `name`, without the differences of width, case and spacing. */
function normalizeName(name) {
  return name
    .normalize('NFKC')
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '')
    .toLowerCase();
}

/** A document may hold a name that `input` refuses. Left as it is, that name never blocks Save. */
export function allowStoredName(input, { name, storedName }) {
  return name === storedName ? z.string() : input;
}

export function createWorkplaceNameInput(otherWorkplaces) {
  const otherNames = otherWorkplaces.map((workplace) => normalizeName(workplace.name));
  return nameInput.refine(
    (name) => !otherNames.includes(normalizeName(name)),
    'Another workplace has this name.',
  );
}
