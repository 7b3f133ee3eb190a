import { isFormBOverdue, type FormB } from '@locumfolio/domain';
import { useToday } from '../../store';
import { StatusPill } from '../../ui';

export function FormBStatusPill({ formB }: { formB: FormB }) {
  const today = useToday();
  if (formB.status === 'paid') return <StatusPill label="Paid" tone="success" />;
  if (formB.status === 'submitted') return <StatusPill label="Submitted" tone="info" />;
  return isFormBOverdue(formB, today) ? (
    <StatusPill label="Overdue" tone="danger" />
  ) : (
    <StatusPill label="To submit" tone="warning" />
  );
}
