import { View } from 'react-native';

import { TOTAL_LABELS } from '../../constants/labels';
import { createTotalLine } from '../../domain/ledger';
import { useTheme } from '../../hooks/useTheme';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';

const SHORT_LABELS = {
  salesYen: 'Sales',
  commissionYen: 'Commission',
  withholdingYen: 'Withheld',
  expensesYen: 'Expenses',
};

export default function DayHero({ totals }) {
  const { tw } = useTheme();
  return (
    <Hero>
      <HeroFigure label={TOTAL_LABELS.takeHomeYen} amountYen={totals.takeHomeYen} />
      <View
        style={tw`flex-row flex-wrap justify-between gap-x-2 gap-y-1 border-t border-headerRule pt-2.5`}
      >
        {Object.entries(SHORT_LABELS).map(([name, label]) => (
          <HeroFigure
            key={name}
            variant="strong"
            label={label}
            amountYen={createTotalLine(totals, name).amountYen}
          />
        ))}
      </View>
    </Hero>
  );
}
