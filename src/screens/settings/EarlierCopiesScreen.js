import CopyList from '../../components/backup/CopyList';
import Caption from '../../components/common/Caption';
import EmptyCard from '../../components/common/EmptyCard';
import Notice from '../../components/common/Notice';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { selectHasCopies } from '../../store/restoreActions';

export default function EarlierCopiesScreen() {
  const hasCopies = useAppStore(selectHasCopies);
  return (
    <Screen header={<TitleHeader title="Earlier copies" />}>
      {hasCopies ? <CopyList /> : <EmptyCard message="No earlier copies on this phone." />}
      <Caption>
        Whatever a restore replaces is kept for 7 days: the oldest copy and the four newest. The
        daily copy is renewed each day that you use Tedori.
      </Caption>
      <Notice
        icon="phone-portrait-outline"
        message="These are lost with the phone, so keep making backups."
      />
    </Screen>
  );
}
