import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, MAX_BAR_TEXT_SCALE, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  /** A header with a title also has a bottom border. */
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Actions at the end of the header. */
  children?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const handleLeadingPress = onLeadingPress ?? ((): void => navigation.goBack());
  return (
    <View style={[styles.header, title !== undefined && styles.bordered]}>
      {leading === 'back' && (
        <IconButton
          icon={ChevronLeft}
          isDirectional
          color="textAccent"
          label={t('common.back')}
          onPress={handleLeadingPress}
        />
      )}
      {leading === 'close' && (
        <IconButton icon={X} label={t('common.close')} onPress={handleLeadingPress} />
      )}
      <View style={[styles.title, leading === 'none' && styles.indentedTitle]}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="header"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm - spacing.xxs,
  },
  bordered: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  title: { flex: 1 },
  indentedTitle: { paddingStart: spacing.md },
}));
