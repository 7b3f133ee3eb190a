import { sizes, spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { createStyles, useIsWide } from '../theme';
import { BottomInsetContext, TAB_BAR_HEIGHT, usePageGutter } from './contentContext';
import { ScrollContent } from './ScrollContent';
import { Row, Stack } from './Stack';

interface Props {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
  /** False when the content is a `List`, which scrolls itself. */
  scroll?: boolean;
  /** The detail pane that the wide layout shows beside the list. Phones ignore it. */
  detail?: ReactNode;
  children: ReactNode;
}

export function TabPage({ title, overline, actions, scroll = true, detail, children }: Props) {
  const styles = useStyles();
  const isWide = useIsWide();
  const gutter = usePageGutter();
  const bottomInset = useSafeAreaInsets().bottom + (isWide ? 0 : TAB_BAR_HEIGHT + spacing.md);
  const hasDetailPane = isWide && detail !== undefined;
  return (
    <BottomInsetContext value={bottomInset}>
      <View role="main" style={styles.page}>
        <View style={hasDetailPane ? styles.listPane : styles.singlePane}>
          <Row gap="sm" style={[styles.header, { paddingHorizontal: gutter, paddingTop: gutter }]}>
            <Stack fill gap="none" justify="center" style={styles.title}>
              {overline ? (
                <Text variant="caption" color="textSecondary">
                  {overline}
                </Text>
              ) : null}
              <Text variant="title" role="heading">
                {title}
              </Text>
            </Stack>
            {actions}
          </Row>
          {scroll ? <ScrollContent>{children}</ScrollContent> : children}
        </View>
        {hasDetailPane && <View style={styles.detailPane}>{detail}</View>}
      </View>
    </BottomInsetContext>
  );
}

const useStyles = createStyles(palette => ({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: palette.background },
  singlePane: { flex: 1, maxWidth: sizes.contentWidth },
  listPane: { flex: 1, maxWidth: sizes.listPaneWidth, borderRightWidth: 1, borderColor: palette.border },
  detailPane: { flex: 1, paddingTop: spacing.xl },
  header: { paddingBottom: spacing.sm },
  // As tall as an action, so the title is in the same position on tabs without one.
  title: { minHeight: sizes.touchTarget },
}));
