import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CodeInput, Text } from '../../components';
import { spacing } from '../../theme';
import type { CodeEntry } from '../onboarding/use-code-entry';

export function EnterCodeTab({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.content}>
        <CodeInput {...entry.inputProps} type="alphanumeric" label={t('pairing.codeLabel')} />
        {entry.inputProps.errorText === null && (
          <Text variant="secondary" color="textSecondary">
            {t('pairing.enterHint')}
          </Text>
        )}
      </View>
      <Button
        label={t('pairing.pair')}
        disabled={!entry.canSubmit}
        isLoading={entry.isPending}
        onPress={entry.submitCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.xl },
});
