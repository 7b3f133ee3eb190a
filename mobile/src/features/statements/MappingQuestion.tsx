import { formatDate, formatPence } from '@locumfolio/domain';
import {
  listDateReadings,
  reverseDirections,
  markQuestionAnswered,
  type ColumnMapping,
  type StatementRows,
  type StatementTable,
} from '@locumfolio/formats';
import { Button, Notice } from '../../ui';
import { getColumnName } from './columnOptions';

interface Props {
  table: StatementTable;
  mapping: ColumnMapping;
  previewRows: StatementRows;
  onChange: (mapping: ColumnMapping) => void;
}

interface Prompt {
  title: string;
  message: string;
  answers: { label: string; mapping: ColumnMapping }[];
}

function createDirectionPrompt({ mapping, previewRows: { debits, credits } }: Props): Prompt {
  const example = debits[0] ?? credits[0];
  const [spentMapping, receivedMapping] =
    debits.length > 0 ? [mapping, reverseDirections(mapping)] : [reverseDirections(mapping), mapping];
  return {
    title: 'Did you spend or receive this?',
    message: `The file doesn’t say which way the money went${example ? `: ${example.description} ${formatPence(example.amountPence)}` : ''}.`,
    answers: [
      { label: 'I spent it', mapping: spentMapping },
      { label: 'I received it', mapping: receivedMapping },
    ],
  };
}

function createDateOrderPrompt({ table, mapping }: Props): Prompt {
  const { cell, readings } = listDateReadings(table, mapping.dateColumn);
  return {
    title: `Which date is ${cell}?`,
    message: 'The dates in this file may not be in the usual day, month, year order.',
    answers: readings.map(({ date, dateOrder }) => ({
      label: formatDate(date, 'longDayMonthYear'),
      mapping: { ...mapping, dateOrder },
    })),
  };
}

function createAmountColumnPrompt({ table, mapping }: Props): Prompt {
  return {
    title: 'Are these the right amounts?',
    message: `Several columns hold amounts, and we chose ${getColumnName(table, mapping.amountColumn)}. If that’s wrong, choose another under Columns.`,
    answers: [{ label: 'These amounts are right', mapping }],
  };
}

const PROMPT_FACTORIES = {
  direction: createDirectionPrompt,
  dateOrder: createDateOrderPrompt,
  amountColumn: createAmountColumnPrompt,
};

/** Asks the mapping's first open question. */
export function MappingQuestion(props: Props) {
  const [question] = props.mapping.questions;
  if (!question) return null;
  const { title, message, answers } = PROMPT_FACTORIES[question](props);
  return (
    <Notice tone="warning" title={title} message={message}>
      {answers.map(({ label, mapping }) => (
        <Button
          key={label}
          label={label}
          variant="neutral"
          size="small"
          onPress={() => props.onChange(markQuestionAnswered(mapping, question))}
        />
      ))}
    </Notice>
  );
}
