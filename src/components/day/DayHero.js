import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { TOTAL_LABELS } from '../../presenters/labels';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';
import DayStepper from './DayStepper';
import DaySummary from './DaySummary';
import SettlementFigure from './SettlementFigure';

/** `overview` is a result of buildDayOverview. */
export default function DayHero({ date, overview: { totals, sections }, onDateChange }) {
  const { tw } = useTheme();
  const settlementSections = sections.filter((section) => section.settlement?.headline);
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
      <DaySummary totals={totals} />
    </Hero>
  );
}
