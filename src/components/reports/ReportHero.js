import { View } from 'react-native';

import { getDayOfMonth, getPeriodUnit } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatMonthName, formatShortMonth } from '../../utils/formatDate';
import { formatInteger } from '../../utils/formatText';
import AmountVisibilityButton from '../common/AmountVisibilityButton';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import LabelledGroup from '../common/LabelledGroup';
import Hero from '../layout/Hero';
import HeroFigure from '../layout/HeroFigure';

/** 'Sep', '1–23 Sep', '2025' or, on two lines, '2025 to 23 Oct'. */
function formatPreviousSpan({ previousPeriod, previousLastDate }) {
  const isYear = getPeriodUnit(previousPeriod) === 'year';
  if (!previousLastDate) return isYear ? previousPeriod : formatShortMonth(previousPeriod);
  const lastDay = getDayOfMonth(previousLastDate);
  const lastDateText = `${lastDay}\u00A0${formatShortMonth(previousLastDate)}`;
  if (isYear) return `${previousPeriod}\nto ${lastDateText}`;
  return lastDay === 1 ? lastDateText : `1–${lastDateText}`;
}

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

export default function ReportHero({ period, takeHomeYen, comparison }) {
  const { tw } = useTheme();
  const { areAmountsHidden } = useYenFormatter();
  const periodName = getPeriodUnit(period) === 'year' ? period : formatMonthName(period);
  return (
    <Hero isOverlapped>
      <View style={tw`flex-row gap-2`}>
        <HeroFigure label={`${periodName} take-home`} amountYen={takeHomeYen} style={tw`flex-1`} />
        <View style={tw`max-w-1/2 items-end justify-end pb-1`}>
          {comparison && !areAmountsHidden && <ChangeLabel comparison={comparison} />}
        </View>
      </View>
      <AmountVisibilityButton style={tw`absolute right-1.5 top-0 justify-start pt-0.5`} />
    </Hero>
  );
}
