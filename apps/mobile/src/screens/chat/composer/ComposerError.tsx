import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText, Text } from '../../../components';
import { useFormatters } from '../../../hooks';
import { MAX_BODY_LENGTH } from '../../../messaging/message-rules';
import { spacing } from '../../../theme';

interface ComposerErrorProps {
  text: string;
  /** The number of characters over the limit. */
  excessCount: number;
}

export function ComposerError({ text, excessCount }: ComposerErrorProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ErrorText text={text} />
      </View>
      {excessCount > 0 && (
        <Text variant="caption" color="textError" weight={600} isTabular>
          {`${formatNumber(MAX_BODY_LENGTH + excessCount)}/${formatNumber(MAX_BODY_LENGTH)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flexGrow: 1, flexBasis: '70%' },
});
