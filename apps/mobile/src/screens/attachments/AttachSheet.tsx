import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FILE_SIZE } from '../../attachments/limits';
import { Icon, Sheet, Text, Tile, Touchable } from '../../components';
import { useFormatters } from '../../hooks';
import { sizes, spacing } from '../../theme';

export type AttachmentOrigin = 'library' | 'camera' | 'files';

const ORIGINS: AttachmentOrigin[] = ['library', 'camera', 'files'];
const ICONS: Record<AttachmentOrigin, LucideIcon> = {
  library: Images,
  camera: Camera,
  files: FileText,
};

interface AttachSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (origin: AttachmentOrigin) => void;
}

export function AttachSheet({ onSelect, ...props }: AttachSheetProps): ReactElement {
  const { t } = useTranslation();
  const size = useFormatters().formatSize(MAX_FILE_SIZE);
  const texts = {
    library: { title: t('media.library'), hint: t('media.libraryHint') },
    camera: { title: t('media.camera'), hint: t('media.cameraHint') },
    files: { title: t('media.files'), hint: t('media.filesHint', { size }) },
  };

  return (
    <Sheet {...props} title={t('media.attach')}>
      {ORIGINS.map((origin) => (
        <Touchable
          key={origin}
          aria-label={texts[origin].title}
          accessibilityHint={texts[origin].hint}
          feedback="highlight"
          onPress={() => onSelect(origin)}
          style={styles.option}
        >
          <Tile size={sizes.button} color="pressed">
            <Icon icon={ICONS[origin]} color="textAccent" />
          </Tile>
          <View style={styles.texts}>
            <Text weight={600}>{texts[origin].title}</Text>
            <Text variant="caption" color="textSecondary">
              {texts[origin].hint}
            </Text>
          </View>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
