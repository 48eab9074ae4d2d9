import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar, Icon, Touchable, UserText } from '../../components';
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
        <UserText text={name ?? ''} variant="header" numberOfLines={2} style={styles.text} />
        <UserText
          text={account.email}
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          style={styles.text}
        />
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
  text: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
