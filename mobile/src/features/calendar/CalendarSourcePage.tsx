import type { ReactNode } from 'react';
import { Notice, Page } from '../../ui';

export const CALENDAR_IMPORT_TITLE = 'Import from calendar';

export function FileErrorNotice({ message }: { message: string | null }) {
  return message && <Notice tone="danger" title="Couldn’t read this file" message={message} />;
}

/** The frame of every state that comes before a list of events. */
export function CalendarSourcePage({
  fileErrorMessage,
  children,
}: {
  fileErrorMessage: string | null;
  children: ReactNode;
}) {
  return (
    <Page title={CALENDAR_IMPORT_TITLE} leading="close">
      <FileErrorNotice message={fileErrorMessage} />
      {children}
    </Page>
  );
}
