import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, IconButton, TextInput } from '../../components';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '../../theme';

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchHeader({ query, onChange }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Header hasBorder>
      <View style={styles.field}>
        <TextInput
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          aria-label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={onChange}
          style={styles.input}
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
    </Header>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: spacing.md - spacing.xxs,
    marginVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
}));
