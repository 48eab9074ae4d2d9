import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar, Icon, Text, Touchable } from '../../components';
import { useSession } from '../../hooks';
import { createThemedStyles, iconSizes, sizes, spacing } from '../../theme';

export function ProfileRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account, profile } = useSession();
  const { name, photo } = useStore(profile.store);
  return (
    <Touchable
      accessibilityHint={t('settings.profile.title')}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Avatar isOwn name={name ?? account.email} photo={photo} size={52} />
      <View style={styles.texts}>
        <Text variant="header" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {account.email}
        </Text>
      </View>
      <Icon icon={ChevronRight} isDirectional size={iconSizes.md} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));
