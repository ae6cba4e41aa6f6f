import { useFileSharing } from '../../hooks/useFileSharing';
import { useTheme } from '../../hooks/useTheme';
import AmountVisibilityButton from '../common/AmountVisibilityButton';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Screen from '../layout/Screen';
import TitleHeader from '../layout/TitleHeader';
import ReceiptSection from './ReceiptSection';

/**
 * The cream and gold page of the pay statement and the tax summary. `headline` is
 * `{ label, amountYen }`, and `lead` goes between it and `sections`. The footer shares `pdfFile`,
 * `{ fileName, createHtml }`, beside any `primaryAction`. Without `pdfFile` there is no footer.
 */
export default function ReceiptLayout({
  title,
  subtitle,
  subtitleAction,
  headline,
  notice,
  lead,
  sections,
  pdfFile,
  primaryAction,
  children,
}) {
  const { tw } = useTheme();
  const { sharePdf } = useFileSharing();
  const shareButtonProps = primaryAction ? { variant: 'outline' } : { icon: 'share-outline' };
  const footer = pdfFile && (
    <ButtonRow>
      <Button label="Share as PDF" onPress={() => sharePdf(pdfFile)} {...shareButtonProps} />
      {primaryAction}
    </ButtonRow>
  );
  return (
    <Screen
      background="statementPage"
      header={
        <TitleHeader
          title={title}
          subtitle={subtitle}
          subtitleAction={subtitleAction}
          action={<AmountVisibilityButton />}
        />
      }
      footer={footer}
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
      {lead}
      {sections.map((section) => (
        <ReceiptSection key={section.title} section={section} />
      ))}
      {children}
    </Screen>
  );
}
