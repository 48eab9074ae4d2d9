import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Touchable, UserText } from '../../../components';
import { useConversation, useHasEnded, usePartner } from '../../../hooks';
import { useAppNavigation } from '../../../navigation/routes';
import { createThemedStyles, iconSizes, MAX_BAR_TEXT_SCALE, sizes, spacing } from '../../../theme';
import { CallButtons } from '../../call/CallButtons';
import { ChatMenu } from './ChatMenu';
import { PartnerStatus } from './PartnerStatus';

export function ChatHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isVerified = useConversation((record) => record.isPartnerVerified);
  const { name, photo } = usePartner();
  const hasEnded = useHasEnded();

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={t('chat.menu.safetyCode')}
        disabled={hasEnded}
        onPress={() => navigation.navigate('SafetyCode')}
        style={styles.partner}
      >
        <Avatar name={name} photo={photo} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <UserText
              text={name}
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              style={styles.name}
            />
            <View
              role="img"
              aria-label={isVerified ? t('chat.verified') : t('chat.notVerified')}
              testID={isVerified ? 'badge-verified' : 'badge-unverified'}
            >
              <Icon
                icon={isVerified ? BadgeCheck : BadgeAlert}
                size={iconSizes.sm}
                color={isVerified ? 'textAccent' : 'textSecondary'}
              />
            </View>
          </View>
          {!hasEnded && <PartnerStatus />}
        </View>
      </Touchable>
      {!hasEnded && <CallButtons />}
      <ChatMenu />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  partner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  name: { flexShrink: 1 },
}));
