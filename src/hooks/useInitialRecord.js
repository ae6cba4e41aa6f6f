import { useState } from 'react';

import { findById } from '../utils/arrays';
import { useAppData } from './useAppStore';

/** Returns a record as it was when the form opened, or undefined without an `id`. */
export function useInitialRecord(collectionName, id) {
  const appData = useAppData();
  const [record] = useState(() => (id ? findById(appData[collectionName], id) : undefined));
  return record;
}
