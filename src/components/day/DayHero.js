import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listDaySummaryLines } from '../../presenters/dayLines';
import { TOTAL_LABELS } from '../../presenters/labels';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Caption from '../common/Caption';
import LabelledGroup from '../common/LabelledGroup';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';
import DayStepper from './DayStepper';
import SettlementFigure from './SettlementFigure';

/** `overview` is a result of buildDayOverview. */
export default function DayHero({ date, overview: { totals, sections }, onDateChange }) {
  const { tw } = useTheme();
  const { formatSpokenYen, formatYen } = useYenFormatter();
  const settlementSections = sections.filter((section) => section.settlement);
  return (
    <Hero>
      <DayStepper date={date} onChange={onDateChange} />
      <View style={tw`flex-row items-end gap-3`}>
        <HeroFigure
          label={TOTAL_LABELS.takeHomeYen}
          amountYen={totals.takeHomeYen}
          style={tw`flex-1`}
        />
        {settlementSections.length > 0 && (
          <View style={tw`max-w-1/2 gap-1 pb-1`}>
            {settlementSections.map(({ workplace, settlement }) => (
              <SettlementFigure
                key={workplace.id}
                headline={settlement.headline}
                workplace={sections.length > 1 ? workplace : undefined}
              />
            ))}
          </View>
        )}
      </View>
      <View style={tw`-mt-1.5 flex-row flex-wrap gap-x-3.5`}>
        {listDaySummaryLines(totals).map(({ label, amountYen }) => (
          <LabelledGroup
            key={label}
            label={joinAccessibilityLabel(label, formatSpokenYen(amountYen))}
          >
            <Caption color="headerLabel" isCompact>{`${label} ${formatYen(amountYen)}`}</Caption>
          </LabelledGroup>
        ))}
      </View>
    </Hero>
  );
}
