import type { AmountLine } from '@locumfolio/domain';
import { Fragment } from 'react';
import { AmountRow, Divider } from '../../ui';
import { spacing } from '@locumfolio/theme';
import { StyleSheet, View } from 'react-native';

/** The lines of a calculation, inside a `Card`, with a rule above each total. */
export function AmountLines({ lines }: { lines: readonly AmountLine[] }) {
  return lines.map((line, index) => (
    <Fragment key={`${line.label} ${line.detail}`}>
      {line.isTotal && index > 0 && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <AmountRow {...line} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  // Cancels the divider's own inset, which the card's padding already provides.
  divider: { marginHorizontal: -spacing.lg },
});
