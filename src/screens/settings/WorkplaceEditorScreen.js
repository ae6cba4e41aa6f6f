import { useState } from 'react';
import { View } from 'react-native';

import SegmentedControl from '../../components/common/SegmentedControl';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import AddMenuItemButton from '../../components/menu/AddMenuItemButton';
import MenuList from '../../components/menu/MenuList';
import PayFields from '../../components/paySettings/PayFields';
import PayFooter from '../../components/paySettings/PayFooter';
import UnsavedDraftGuard from '../../components/paySettings/UnsavedDraftGuard';
import { useDraftWorkplace } from '../../components/paySettings/usePayDraft';
import WorkplaceRemovalCard from '../../components/workplace/WorkplaceRemovalCard';
import { useTheme } from '../../hooks/useTheme';

const SECTION_LABELS = { pay: 'Pay', courses: 'Courses', options: 'Options' };

export default function WorkplaceEditorScreen() {
  const { tw } = useTheme();
  const workplace = useDraftWorkplace();
  const [section, setSection] = useState('pay');

  const header = (
    <>
      <TitleHeader title={workplace.name} subtitle={workplace.archived && 'Archived'} />
      <View style={tw`border-b border-border px-4 py-2`}>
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
    <>
      <UnsavedDraftGuard onSaving={() => setSection('pay')} />
      {section === 'pay' ? (
        <Screen header={header} footer={<PayFooter />}>
          <PayFields />
          <WorkplaceRemovalCard workplace={workplace} />
        </Screen>
      ) : (
        <Screen
          header={header}
          footer={<AddMenuItemButton collectionName={section} workplaceId={workplace.id} />}
          hasOwnScrolling
        >
          <MenuList key={section} collectionName={section} workplace={workplace} />
        </Screen>
      )}
    </>
  );
}
