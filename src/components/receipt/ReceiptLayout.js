import { useFileSharing } from '../../hooks/useFileSharing';
import { useTheme } from '../../hooks/useTheme';
import AmountVisibilityButton from '../common/AmountVisibilityButton';
import Button from '../common/Button';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Screen from '../layout/Screen';
import TitleHeader from '../layout/TitleHeader';
import ReceiptSection from './ReceiptSection';

/**
 * The cream and gold page of the pay statement and the tax summary. `headline` is
 * `{ label, amountYen }`, and `pdfFile` is `{ fileName, createHtml }`.
 */
export default function ReceiptLayout({
  title,
  subtitle,
  headline,
  notice,
  sections,
  pdfFile,
  children,
}) {
  const { tw } = useTheme();
  const { sharePdf } = useFileSharing();
  return (
    <Screen
      background="statementPage"
      header={<TitleHeader title={title} subtitle={subtitle} action={<AmountVisibilityButton />} />}
      footer={
        <Button icon="share-outline" label="Share as PDF" onPress={() => sharePdf(pdfFile)} />
      }
    >
      <Card style={tw`gap-1 border-statementRule`}>
        <Figure
          {...headline}
          variant="hero"
          color="accent"
          labelStyle={tw`text-center uppercase tracking-[1px]`}
          style={tw`items-center`}
        />
        {notice}
      </Card>
      {sections.map((section) => (
        <ReceiptSection key={section.title} section={section} />
      ))}
      {children}
    </Screen>
  );
}
