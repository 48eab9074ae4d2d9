import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '../../components';
import { useIsShortScreen, useLeftToRightRow } from '../../hooks';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { encodeSafetyQr } from './safety-qr';

export function SafetyCodeCard({ safetyCode }: { safetyCode: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const leftToRightRow = useLeftToRightRow();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('safety.qrLabel')}
        style={[styles.qrCode, isShortScreen && styles.smallQrCode]}
      >
        <QRCode
          value={encodeSafetyQr(safetyCode)}
          size={isShortScreen ? 132 : 198}
          color={colors.background}
          backgroundColor={colors.textPrimary}
        />
      </View>
      <View testID="safety-code" style={[styles.groups, leftToRightRow]}>
        {safetyCode.map((group, index) => (
          <Text
            key={index}
            variant="header"
            weight={500}
            isLatin
            isCentered
            isTabular
            style={styles.group}
          >
            {group}
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  qrCode: { padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.textPrimary },
  smallQrCode: { padding: spacing.md },
  groups: { width: '100%', maxWidth: 312, flexWrap: 'wrap', rowGap: spacing.xs },
  // Four groups on a line. Larger text wraps between groups, never within one.
  group: { minWidth: '25%', flexGrow: 1, paddingHorizontal: spacing.xs },
}));
