import { useNavigation } from '@react-navigation/native';

import { isBackupOverdue } from '../../domain/reports/calendar/backupReminder';
import { useAppData, useAppStore, useToday } from '../../hooks/useAppStore';
import { formatLastBackup } from '../../presenters/backup/backupCaptions';
import { selectHasCopies } from '../../store/restoreActions';
import { formatDateWithYear } from '../../utils/formatDate';
import { useRestore } from '../backup/useRestore';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

export default function DataSection() {
  const navigation = useNavigation();
  const appData = useAppData();
  const today = useToday();
  const newestCopy = useAppStore((state) => state.earlierCopies[0]);
  const hasCopies = useAppStore(selectHasCopies);
  const { restoreFromFile, undoRestore } = useRestore();
  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="archive-outline"
          tone={isBackupOverdue(appData, today) ? 'warning' : 'accent'}
          title="Back up"
          caption={formatLastBackup(appData, today)}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore"
          caption="Replace everything from a backup"
          onPress={restoreFromFile}
        />
        {newestCopy && (
          <ListRow
            icon="arrow-undo-outline"
            title="Undo last restore"
            caption={`Back to how it was on ${formatDateWithYear(newestCopy.replacedAt)}`}
            onPress={() => undoRestore(newestCopy)}
          />
        )}
        {hasCopies && (
          <ListRow
            icon="copy-outline"
            title="Earlier copies"
            caption="Kept on this phone, in case of a mistake"
            onPress={() => navigation.navigate('EarlierCopies')}
          />
        )}
        <ListRow
          icon="document-text-outline"
          title="Export CSV"
          caption="A month or a year, for your tax return"
          onPress={() => navigation.navigate('CsvExport')}
        />
      </ListCard>
    </Section>
  );
}
