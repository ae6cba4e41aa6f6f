import Card from '../common/Card';
import InlineAction from '../common/InlineAction';
import Notice from '../common/Notice';
import TextField from '../forms/TextField';
import NominationsCard from './NominationsCard';
import PaydayCard from './PaydayCard';
import PayLinksCard from './PayLinksCard';
import PayMethodCard from './PayMethodCard';
import TiersCard from './TiersCard';
import { useDraftWorkplace, usePayDraft } from './usePayDraft';
import WithholdingCard from './WithholdingCard';

function TemplateRatesNotice() {
  const { submitForm } = usePayDraft();
  return (
    <Notice icon="calculator-outline" message="These are example rates. Are they your salon’s?">
      <InlineAction label="Confirm" color="warning" onPress={submitForm} />
    </Notice>
  );
}

export default function PayFields() {
  const { hasReviewedRates } = useDraftWorkplace();
  return (
    <>
      {hasReviewedRates === false && <TemplateRatesNotice />}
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
