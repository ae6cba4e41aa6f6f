import AppText from '../../components/common/AppText';
import ListCard from '../../components/common/ListCard';
import Section from '../../components/common/Section';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import SettingLines from '../../components/paySettings/SettingLines';
import { useDraftWorkplace } from '../../components/paySettings/usePayDraft';
import { useAppData, useToday } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listRateHistorySections } from '../../presenters/paySettings/rateHistory';

export default function RateHistoryScreen() {
  const appData = useAppData();
  const workplace = useDraftWorkplace();
  const today = useToday(workplace);
  const { formatYen } = useYenFormatter();
  const sections = listRateHistorySections(
    appData,
    { workplaceId: workplace.id, today },
    formatYen,
  );
  return (
    <Screen header={<TitleHeader title="Rate history" subtitle={workplace.name} />}>
      <AppText color="muted">
        A treatment gets the rates of its date, even when you log it later. To correct a month, open
        its report and tap Recalculate.
      </AppText>
      {sections.map(({ title, lines }) => (
        <Section key={title} title={title}>
          <ListCard>
            <SettingLines lines={lines} />
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
