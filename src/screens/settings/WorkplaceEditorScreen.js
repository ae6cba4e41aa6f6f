import { useEffect, useState } from 'react';
import { View } from 'react-native';

import Card from '../../components/common/Card';
import SegmentedControl from '../../components/common/SegmentedControl';
import ScreenFormProvider from '../../components/forms/ScreenFormProvider';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import AddMenuItemButton from '../../components/menu/AddMenuItemButton';
import MenuList from '../../components/menu/MenuList';
import PayFields from '../../components/workplace/PayFields';
import PayFooter from '../../components/workplace/PayFooter';
import { usePayForm } from '../../components/workplace/usePayForm';
import WorkplaceRemovalCard from '../../components/workplace/WorkplaceRemovalCard';
import { useActions, useWorkplace } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';

const SECTION_LABELS = { pay: 'Pay', courses: 'Courses', options: 'Options' };

/** The pay form lives here, so that its edits survive a visit to the other sections. */
function WorkplaceEditor({ workplace }) {
  const { tw } = useTheme();
  const { updateWorkplace } = useActions();
  const payForm = usePayForm(workplace);
  const [section, setSection] = useState('pay');
  const { id: workplaceId, hasReviewedRates } = workplace;

  useEffect(() => {
    if (hasReviewedRates === false) updateWorkplace({ id: workplaceId, hasReviewedRates: true });
  }, [workplaceId, hasReviewedRates, updateWorkplace]);

  const header = (
    <>
      <TitleHeader title={workplace.name} subtitle={workplace.archived && 'Archived'} />
      <View style={tw`px-4 pb-1 pt-3`}>
        <SegmentedControl
          label="Section"
          labels={SECTION_LABELS}
          value={section}
          onChange={setSection}
        />
      </View>
    </>
  );

  return (
    <ScreenFormProvider screenForm={payForm}>
      {section === 'pay' ? (
        <Screen
          header={header}
          footer={<PayFooter workplaceId={workplaceId} onSave={payForm.submitForm} />}
        >
          <PayFields workplaceId={workplaceId} />
          <Card>
            <TextField name="name" label="Workplace name" />
          </Card>
          <WorkplaceRemovalCard workplace={workplace} onDeleting={payForm.exitForm} />
        </Screen>
      ) : (
        <Screen
          header={header}
          footer={<AddMenuItemButton collectionName={section} workplaceId={workplaceId} />}
          hasOwnScrolling
        >
          <MenuList key={section} collectionName={section} workplaceId={workplaceId} />
        </Screen>
      )}
    </ScreenFormProvider>
  );
}

export default function WorkplaceEditorScreen({ route }) {
  // The workplace is gone for one render between its deletion and this screen's removal.
  const workplace = useWorkplace(route.params.workplaceId);
  return workplace ? <WorkplaceEditor workplace={workplace} /> : null;
}
