import { ProgressBar, Stack, Text } from '../../ui';
import type { ImportProgress } from './useStatementImport';

export function ProgressIndicator({ progress }: { progress: ImportProgress | null }) {
  if (!progress) return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" color="textSecondary">
        {`${progress.label}: ${Math.round(progress.fraction * 100)}%`}
      </Text>
      <ProgressBar label={progress.label} fraction={progress.fraction} />
    </Stack>
  );
}
