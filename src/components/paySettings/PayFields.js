import Card from '../common/Card';
import InlineAction from '../common/InlineAction';
import Notice from '../common/Notice';
import TextField from '../forms/TextField';
import NominationsCard from './NominationsCard';
import PaydayCard from './PaydayCard';
import PayLinksCard from './PayLinksCard';
import PayMethodCard from './PayMethodCard';
import TiersCard from './TiersCard';
import { usePayDraft } from './usePayDraft';
import WithholdingCard from './WithholdingCard';

export default function PayFields() {
  const { workplace, submitForm } = usePayDraft();
  return (
    <>
      {workplace.hasReviewedRates === false && (
        <Notice icon="calculator-outline" message="These are example rates. Are they your salon’s?">
          <InlineAction label="Confirm" color="warning" onPress={submitForm} />
        </Notice>
      )}
      <PayMethodCard />
      <PaydayCard />
      <NominationsCard />
      <TiersCard />
      <WithholdingCard />
      <PayLinksCard />
      <Card>
        <TextField name="name" label="Workplace name" />
      </Card>
    </>
  );
}
