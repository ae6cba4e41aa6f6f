import { useNavigation } from '@react-navigation/native';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { getWorkplaceRowProps } from '../../presenters/workplaceSummary';
import AddRow from '../common/AddRow';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

export default function WorkplacesSection() {
  const navigation = useNavigation();
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  return (
    <Section title="Workplaces">
      <ListCard>
        {listWorkplaces(appData).map((workplace) => (
          <ListRow
            key={workplace.id}
            badge={
              workplace.id === appData.meta.activeWorkplaceId ? { label: 'Active' } : undefined
            }
            {...getWorkplaceRowProps(appData, workplace, formatYen)}
            onPress={() => navigation.navigate('WorkplaceEditor', { workplaceId: workplace.id })}
          />
        ))}
        <AddRow label="Add workplace" onPress={() => navigation.navigate('AddWorkplace')} />
      </ListCard>
    </Section>
  );
}
