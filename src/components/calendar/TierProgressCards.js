import { listScopeWorkplaces } from '../../domain/reports/scopeWorkplaces';
import { useAppData } from '../../hooks/useAppStore';
import TierProgressCard from './TierProgressCard';

export default function TierProgressCards({ scope }) {
  return listScopeWorkplaces(useAppData(), scope)
    .filter((workplace) => !workplace.archived)
    .map((workplace) => (
      <TierProgressCard
        key={workplace.id}
        workplace={workplace}
        month={scope.period}
        shouldNameWorkplace={scope.workplaceId === null}
      />
    ));
}
