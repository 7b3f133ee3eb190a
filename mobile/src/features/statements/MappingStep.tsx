import { formatCount } from '@locumfolio/domain';
import { createRowReader, findUnreadableCause, type ColumnMapping } from '@locumfolio/formats';
import { useMemo, useState } from 'react';
import { Button, Notice, Page, SectionHeader, Text } from '../../ui';
import { MappingFields } from './MappingFields';
import { MappingPreview } from './MappingPreview';
import { MappingQuestion } from './MappingQuestion';
import { ProgressIndicator } from './ProgressIndicator';
import type { StatementFile } from './statementFile';
import type { ImportProgress } from './useStatementImport';

const PREVIEW_ROW_COUNT = 500;

interface Props {
  file: StatementFile;
  progress: ImportProgress | null;
  onBack: () => void;
  onConfirm: (mapping: ColumnMapping) => Promise<void>;
}

export function MappingStep({ file, progress, onBack, onConfirm }: Props) {
  const { table } = file;
  const [mapping, setMapping] = useState(file.mapping);
  const previewRows = useMemo(() => createRowReader(table, mapping)(0, PREVIEW_ROW_COUNT), [table, mapping]);
  const unreadableCause = findUnreadableCause(previewRows);
  const isBlocked = unreadableCause !== null || mapping.questions.length > 0;

  return (
    <Page
      title="Check the columns"
      onBack={onBack}
      footer={
        <>
          <ProgressIndicator progress={progress} />
          <Button label="Continue" disabled={isBlocked} onPress={() => onConfirm(mapping)} />
        </>
      }
    >
      <Text variant="caption" color="textSecondary" align="center">
        {`${file.name} · ${formatCount(table.rows.length, 'row')}`}
        {file.hasSavedMapping && ' · set up as last time'}
      </Text>
      {unreadableCause ? (
        <Notice tone="danger" title="Couldn’t read this file" message={`${unreadableCause} Check the columns below.`} />
      ) : (
        <>
          <MappingQuestion table={table} mapping={mapping} previewRows={previewRows} onChange={setMapping} />
          <MappingPreview rows={previewRows} />
        </>
      )}
      <SectionHeader title="Columns" />
      <MappingFields table={table} mapping={mapping} onChange={setMapping} />
    </Page>
  );
}
