import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { TOTAL_LABELS } from '../../presenters/labels';
import { createTotalLine, listDayRuleLines } from '../../presenters/ledger';
import Caption from '../common/Caption';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';

// In pairs, so that figures too wide for one row wrap into two rows of two.
const FIGURE_PAIRS = [
  { salesYen: 'Sales', commissionYen: 'Commission' },
  { withholdingYen: 'Withheld', expensesYen: 'Expenses' },
];

export default function DayHero({ totals }) {
  const { tw } = useTheme();
  const { formatSignedYen } = useYenFormatter();
  const dayRuleLines = listDayRuleLines(totals);

  function renderFigure([name, label]) {
    const { amountYen } = createTotalLine(totals, name);
    return (
      <HeroFigure
        key={name}
        variant="strong"
        label={label}
        amountYen={amountYen}
        style={tw`grow`}
      />
    );
  }

  return (
    <Hero>
      <HeroFigure label={TOTAL_LABELS.takeHomeYen} amountYen={totals.takeHomeYen} />
      <View style={tw`flex-row flex-wrap gap-x-2 gap-y-1 border-t border-headerRule pt-2.5`}>
        {FIGURE_PAIRS.map((labels, index) => (
          <View key={index} style={tw`grow flex-row gap-2`}>
            {Object.entries(labels).map(renderFigure)}
          </View>
        ))}
      </View>
      {dayRuleLines.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-x-4`}>
          {dayRuleLines.map(({ label, amountYen }) => (
            <Caption
              key={label}
              color="headerLabel"
              isCompact
            >{`${label} ${formatSignedYen(amountYen)}`}</Caption>
          ))}
        </View>
      )}
    </Hero>
  );
}
