import TextField from '../../components/forms/TextField';
import TextFieldRow from '../../components/forms/TextFieldRow';
import FixedPayCard from '../../components/menu/FixedPayCard';
import { createCourseFormSchema } from '../../components/menu/menuFormSchemas';
import MenuItemEditor from '../../components/menu/MenuItemEditor';
import { useWorkplace } from '../../hooks/useAppStore';
import { toInputText } from '../../utils/formatText';

const NUMBER_FIELDS = [
  { name: 'minutes', label: 'Length', unit: 'minutes' },
  { name: 'priceYen', label: 'Price', unit: 'yen' },
];

function toFormValues({ name = '', minutes, priceYen, fixedPayYen }) {
  return {
    name,
    minutes: toInputText(minutes),
    priceYen: toInputText(priceYen),
    hasFixedPay: Boolean(fixedPayYen),
    fixedPayYen: {
      free: toInputText(fixedPayYen?.free),
      nominated: toInputText(fixedPayYen?.nominated),
      regular: toInputText(fixedPayYen?.regular),
    },
  };
}

export default function CourseEditorScreen({ route }) {
  const { payMethod } = useWorkplace(route.params.workplaceId);
  return (
    <MenuItemEditor
      collectionName="courses"
      getSchema={createCourseFormSchema}
      toFormValues={toFormValues}
    >
      <TextField name="name" label="Name" />
      <TextFieldRow fields={NUMBER_FIELDS} hint="The price is what the customer pays." />
      {payMethod === 'salesShare' && <FixedPayCard />}
    </MenuItemEditor>
  );
}
