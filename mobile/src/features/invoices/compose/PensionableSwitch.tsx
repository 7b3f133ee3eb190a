import { formatPence, getEmployerContributionPence, type InvoiceContent } from '@locumfolio/domain';
import { SwitchRow } from '../../../ui';

interface Props {
  content: InvoiceContent;
  value: boolean;
  onChange: (isPensionable: boolean) => void;
}

export function PensionableSwitch({ content, value, onChange }: Props) {
  const contributionPence = getEmployerContributionPence(content);
  const hint = contributionPence > 0 ? `Adds ${formatPence(contributionPence)} employer contribution` : undefined;
  return <SwitchRow label="Pensionable" hint={hint} value={value} onChange={onChange} />;
}
