import TextField from '../../components/forms/TextField';
import TextFieldRow from '../../components/forms/TextFieldRow';
import FixedPayCard from '../../components/menu/FixedPayCard';
import { toFixedPayTexts } from '../../components/menu/fixedPayValues';
import { createCourseFormSchema } from '../../components/menu/menuFormSchemas';
import MenuItemEditor from '../../components/menu/MenuItemEditor';
import { listActiveMenuItems } from '../../domain/edits/menu';
import { differsByCustomerType, getPayScheme } from '../../domain/pay/payScheme';
import { useAppData, useWorkplace } from '../../hooks/useAppStore';
import { toInputText } from '../../utils/formatText';

const NUMBER_FIELDS = [
  { name: 'minutes', label: 'Length', unit: 'minutes' },
  { name: 'priceYen', label: 'Price', unit: 'yen' },
];

export default function CourseEditorScreen({ route }) {
  const workplace = useWorkplace(route.params.workplaceId);
  const courses = listActiveMenuItems(useAppData(), 'courses', workplace.id);
  const payScheme = getPayScheme(workplace, courses);

  function toFormValues({ name = '', minutes, priceYen, fixedPayYen }) {
    return {
      name,
      minutes: toInputText(minutes),
      priceYen: toInputText(priceYen),
      hasFixedPay: Boolean(fixedPayYen) || payScheme === 'fixed',
      isPayByType: differsByCustomerType(fixedPayYen),
      fixedPayYen: toFixedPayTexts(fixedPayYen),
    };
  }

  return (
    <MenuItemEditor
      collectionName="courses"
      createSchema={createCourseFormSchema}
      toFormValues={toFormValues}
    >
      <TextField name="name" label="Name" />
      <TextFieldRow fields={NUMBER_FIELDS} hint="The price is what the customer pays." />
      {payScheme !== 'hourly' && <FixedPayCard workplace={workplace} />}
    </MenuItemEditor>
  );
}
