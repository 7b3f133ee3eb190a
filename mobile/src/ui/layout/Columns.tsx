import { Children, type ReactNode } from 'react';
import { useIsCompact, useIsWide } from '../theme';
import { Row, Stack } from './Stack';

interface Props {
  children: ReactNode;
  /** `regular` stacks only on small phones and with large text; `wide` stacks on every phone. */
  from?: 'regular' | 'wide';
}

/** Equal-width columns that stack when there is too little room. */
export function Columns({ children, from = 'regular' }: Props) {
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const isSideBySide = from === 'wide' ? isWide : !isCompact;
  if (!isSideBySide) return <Stack>{children}</Stack>;
  return (
    <Row align="flex-start" gap={from === 'wide' ? 'xl' : 'md'}>
      {Children.map(children, child => child && <Stack fill>{child}</Stack>)}
    </Row>
  );
}
