import { ChooseFileStep } from './ChooseFileStep';
import { MappingStep } from './MappingStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { useStatementImport } from './useStatementImport';

export function StatementImportScreen() {
  const { step, progress, showStep, chooseFile, confirmMapping, importRows, undoImport } = useStatementImport();

  switch (step.name) {
    case 'chooseFile':
      return <ChooseFileStep failureCause={step.failureCause} onChooseFile={chooseFile} />;
    case 'mapping':
      return (
        <MappingStep
          file={step.file}
          progress={progress}
          onBack={() => showStep({ name: 'chooseFile' })}
          onConfirm={mapping => confirmMapping(step.file, mapping)}
        />
      );
    case 'review':
      return (
        <ReviewStep
          review={step.review}
          progress={progress}
          onBack={() => showStep({ name: 'mapping', file: step.file })}
          onImport={rows => importRows(step.file, step.review, rows)}
        />
      );
    case 'result':
      return (
        <ResultStep
          fileName={step.file.name}
          review={step.review}
          result={step.result}
          progress={progress}
          onUndo={() => undoImport(step.file, step.result)}
        />
      );
  }
}
