import { Fragment, useState } from 'react';

import Notice from '../../components/common/Notice';
import DayFooter from '../../components/day/DayFooter';
import DayHeader from '../../components/day/DayHeader';
import DayHero from '../../components/day/DayHero';
import WorkplaceDay from '../../components/day/WorkplaceDay';
import WorkplaceHeading from '../../components/day/WorkplaceHeading';
import Screen from '../../components/layout/Screen';
import AddPayItemButton from '../../components/payItem/AddPayItemButton';
import { getMaxRecordDate } from '../../domain/dates';
import {
  listDayWorkplaces,
  suggestWorkplace,
} from '../../domain/reports/suggestions/dayWorkplaces';
import { useAppData, useAppStore, useWorkplace } from '../../hooks/useAppStore';
import { buildDayOverview } from '../../presenters/day/dayOverview';
import { FUTURE_DATE_MESSAGE } from '../../presenters/messages';

/** Takes `{ date, workplaceId }`. With `workplaceId: null` it shows every workplace's records. */
export default function DayDetailScreen({ navigation, route }) {
  const { date, workplaceId } = route.params;
  const appData = useAppData();
  const isAllWorkplaces = workplaceId === null;
  const [pickedWorkplaceId, setPickedWorkplaceId] = useState(null);
  // The workplace that new records go to.
  const workplace =
    useWorkplace(workplaceId ?? pickedWorkplaceId) ?? suggestWorkplace(appData, date);
  const canAddRecords = useAppStore((state) => date <= getMaxRecordDate(state.now));
  const workplaces = isAllWorkplaces ? listDayWorkplaces(appData, date, workplace.id) : [workplace];
  const overview = buildDayOverview(appData, { date, workplaces });

  function selectDate(nextDate) {
    setPickedWorkplaceId(null);
    navigation.setParams({ date: nextDate });
  }

  const header = (
    <DayHeader
      workplace={workplace}
      isAllWorkplaces={isAllWorkplaces}
      onWorkplaceChange={setPickedWorkplaceId}
    />
  );

  const footer = canAddRecords ? (
    <DayFooter workplace={workplace} date={date} />
  ) : (
    <Notice icon="information-circle-outline" message={FUTURE_DATE_MESSAGE} />
  );

  return (
    <Screen
      header={header}
      hero={<DayHero date={date} overview={overview} onDateChange={selectDate} />}
      footer={footer}
    >
      {overview.sections.map((section, index) => (
        <Fragment key={section.workplace.id}>
          {isAllWorkplaces && (
            <WorkplaceHeading
              section={section}
              isFirst={index === 0}
              hasAmount={workplaces.length > 1}
            />
          )}
          <WorkplaceDay section={section} canAddRecords={canAddRecords} />
        </Fragment>
      ))}
      {canAddRecords && (
        <AddPayItemButton
          onPress={() => navigation.navigate('PayItemForm', { workplaceId: workplace.id, date })}
        />
      )}
    </Screen>
  );
}
