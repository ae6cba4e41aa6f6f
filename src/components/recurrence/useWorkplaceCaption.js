import { useAppData } from '../../hooks/useAppStore';
import { findById } from '../../utils/arrays';

/** Returns the workplace's name, or undefined when it is the only one. */
export function useWorkplaceCaption(workplaceId) {
  const { workplaces } = useAppData();
  return workplaces.length > 1 ? findById(workplaces, workplaceId).name : undefined;
}
