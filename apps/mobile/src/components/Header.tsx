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
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to true when there is a `title`. */
  hasBorder?: boolean;
  /** Aligned to the end of the remaining space. */
  children?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  hasBorder = title !== undefined,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const goBack = (): void => navigation.goBack();
  return (
    <View style={[styles.header, hasBorder && styles.bordered]}>
      {leading === 'back' && (
        <IconButton
          icon={ChevronLeft}
          isDirectional
          color="textAccent"
          label={t('common.back')}
          onPress={goBack}
        />
      )}
      {leading === 'close' && <IconButton icon={X} label={t('common.close')} onPress={goBack} />}
      {title !== undefined && (
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{children}</View>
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
  title: { flexShrink: 1 },
  trailing: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
}));
