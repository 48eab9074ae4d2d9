import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton, useTextStyle } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, iconSizes, radii, sizes, spacing, useTheme } from '../../theme';

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchHeader({ query, onChange }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body', query);
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        color="textAccent"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.field}>
        <TextInput
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          aria-label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          cursorColor={colors.textAccent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          value={query}
          onChangeText={onChange}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {query !== '' && (
          <IconButton
            icon={X}
            size={iconSizes.md}
            color="textSecondary"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingStart: spacing.sm - spacing.xxs,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: colors.textPrimary,
  },
}));
