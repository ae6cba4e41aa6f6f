import { View } from 'react-native';

import { getPeriodUnit } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPreviousSpan } from '../../presenters/reports/reportFigures';
import { formatMonthName } from '../../utils/formatDate';
import { formatInteger } from '../../utils/formatText';
import AmountVisibilityButton from '../common/AmountVisibilityButton';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import LabelledGroup from '../common/LabelledGroup';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';
import DatedAheadNote from './DatedAheadNote';

function ChangeLabel({ comparison }) {
  const { tw } = useTheme();
  const isDown = comparison.changePct < 0;
  const text = `${formatInteger(Math.abs(comparison.changePct))}% vs ${formatPreviousSpan(comparison)}`;
  return (
    <LabelledGroup label={`${isDown ? 'Down' : 'Up'} ${text}`} style={tw`flex-row gap-1`}>
      <Icon name={isDown ? 'trending-down' : 'trending-up'} size={16} color="headerHighlight" />
      <Caption color="headerHighlight" isCompact style={tw`shrink text-right`}>
        {text}
      </Caption>
    </LabelledGroup>
  );
}

export default function ReportHero({ report: { scope, totals, datedAheadYen, comparison } }) {
  const { tw } = useTheme();
  const { areAmountsHidden } = useYenFormatter();
  const { period } = scope;
  const hasChange = comparison !== null && comparison.changePct !== null;
  const periodName = getPeriodUnit(period) === 'year' ? period : formatMonthName(period);
  return (
    <Hero isOverlapped>
      <View style={tw`flex-row gap-2`}>
        <HeroFigure
          label={`${periodName} take-home`}
          amountYen={totals.takeHomeYen}
          style={tw`flex-1`}
        />
        <View style={tw`max-w-1/2 items-end justify-end pb-1`}>
          {hasChange && !areAmountsHidden && <ChangeLabel comparison={comparison} />}
        </View>
      </View>
      <DatedAheadNote amountYen={datedAheadYen} />
      <AmountVisibilityButton style={tw`absolute right-1.5 top-0 justify-start pt-0.5`} />
    </Hero>
  );
}
