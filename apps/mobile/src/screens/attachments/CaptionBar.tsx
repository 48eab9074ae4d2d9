import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText, IconButton, Spinner, TextInput } from '../../components';
import { countExcessCharacters } from '../../messaging/message-rules';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { BatchSend } from './use-batch-send';

interface CaptionBarProps {
  caption: string;
  sending: BatchSend;
  onChange: (caption: string) => void;
}

export function CaptionBar({ caption, sending, onChange }: CaptionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errorText, isSending, sendItems } = sending;
  const isTooLong = countExcessCharacters(caption) > 0;

  return (
    <View style={styles.bar}>
      <ErrorText text={isTooLong ? t('media.captionTooLong') : errorText} />
      <View style={styles.row}>
        <TextInput
          aria-label={t('media.caption')}
          placeholder={t('media.caption')}
          enterKeyHint="done"
          readOnly={isSending}
          value={caption}
          onChangeText={onChange}
          style={styles.input}
        />
        {isSending ? (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        ) : (
          <IconButton
            isFilled
            icon={ArrowUp}
            label={t('media.send')}
            disabled={isTooLong}
            onPress={() => sendItems()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.pressed,
  },
  spinner: { width: sizes.touchTarget },
}));
