import { useContext } from 'react';

import { AppContext } from '../context/AppContext';

export function useServices() {
  return useContext(AppContext).services;
}
