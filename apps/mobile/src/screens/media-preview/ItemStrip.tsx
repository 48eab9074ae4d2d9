import { encodeBase64 } from '@twonook/crypto';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { renderThumbnail } from '../../attachments/prepare-media';
import { Icon, Touchable } from '../../components';
import { useServices } from '../../hooks';
import type { MediaFile } from '../../platform/media';
import { createThemedStyles, iconSizes, radii, spacing } from '../../theme';
import { logRejection } from '../../utils/errors';
import { AttachmentImage } from '../attachments/AttachmentImage';

const TILE_SIZE = 56;

interface ItemStripProps {
  items: readonly MediaFile[];
  selectedItem: MediaFile;
  onSelect: (index: number) => void;
}

function VideoFrame({ video }: { video: MediaFile }): ReactElement {
  const styles = useStyles();
  const { platform } = useServices();
  const [thumbnail, setThumbnail] = useState<string>();
  useEffect(() => {
    logRejection(
      'renderThumbnail',
      renderThumbnail(platform, video).then(({ bytes }) => setThumbnail(encodeBase64(bytes))),
    );
  }, [platform, video]);
  return (
    <>
      <AttachmentImage thumbnail={thumbnail} resizeMode="cover" />
      <View style={styles.play}>
        <Icon icon={Play} size={iconSizes.sm} color="white" />
      </View>
    </>
  );
}

export function ItemStrip({ items, selectedItem, onSelect }: ItemStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices().platform;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View role="tablist" style={styles.tiles}>
        {items.map((item, index) => (
          <Touchable
            key={item.path}
            role="tab"
            aria-label={t('media.item', { number: index + 1, total: items.length })}
            aria-selected={item === selectedItem}
            onPress={() => onSelect(index)}
            style={styles.tile}
          >
            {item.type === 'video' ? (
              <VideoFrame video={item} />
            ) : (
              <AttachmentImage uri={files.getFileUri(item.path)} resizeMode="cover" />
            )}
            {item === selectedItem && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  play: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.scrim },
  selection: { borderWidth: 2, borderColor: colors.accent, borderRadius: radii.control },
}));
