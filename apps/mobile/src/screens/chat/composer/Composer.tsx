import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInputInstance } from 'react-native';
import { IconButton, TextInput } from '../../../components';
import { usePartner } from '../../../hooks';
import { createThemedStyles, sizes, spacing, typeScale } from '../../../theme';
import { AttachmentButtons } from '../../attachments/AttachmentButtons';
import { VoiceRecorder } from '../../voice/VoiceRecorder';
import { ComposerError } from './ComposerError';
import { ComposerTarget } from './ComposerTarget';
import { useComposer, type ComposerOptions } from './use-composer';

/** Of the window's height. Longer text scrolls. */
const MAX_INPUT_HEIGHT_RATIO = 0.19;
const BUTTONS_WIDTH = 3 * sizes.touchTarget + spacing.xxl;
const AVERAGE_CHARACTER_WIDTH = 0.6 * typeScale.body.fontSize;

interface ComposerProps extends ComposerOptions {
  onCloseReply: () => void;
}

export function Composer({ onCloseReply, ...options }: ComposerProps): ReactElement {
  const { replyTarget, editTarget, onCloseEdit, onSent } = options;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const { text, excessCount, errorText, changeText, submitText } = useComposer(options);
  const inputRef = useRef<TextInputInstance>(null);
  const label = t('chat.placeholder', { name: usePartner().name });
  // A multiline input wraps its placeholder instead of truncating it.
  const isLabelShort = label.length * AVERAGE_CHARACTER_WIDTH * fontScale <= width - BUTTONS_WIDTH;
  const isBlank = text.trim() === '';
  const replyToId = replyTarget?.id;
  const editedId = editTarget?.id;

  useEffect(() => {
    if (replyToId ?? editedId) inputRef.current?.focus();
  }, [replyToId, editedId]);

  return (
    <View style={styles.composer}>
      {editTarget && (
        <ComposerTarget
          icon={Pencil}
          title={t('chat.editing')}
          message={editTarget}
          onClose={onCloseEdit}
        />
      )}
      {replyTarget && !editTarget && (
        <ComposerTarget icon={Reply} message={replyTarget} onClose={onCloseReply} />
      )}
      {errorText !== null && <ComposerError text={errorText} excessCount={excessCount} />}
      <View style={[styles.row, !editTarget && styles.rowWithButtons]}>
        {!editTarget && <AttachmentButtons replyToId={replyToId} onSent={onSent} />}
        <TextInput
          ref={inputRef}
          testID="composer-input"
          multiline
          aria-label={label}
          placeholder={isLabelShort ? label : t('chat.shortPlaceholder')}
          value={text}
          onChangeText={changeText}
          style={[styles.input, { maxHeight: height * MAX_INPUT_HEIGHT_RATIO }]}
        />
        {isBlank && !editTarget ? (
          <VoiceRecorder replyToId={replyToId} onSent={onSent} />
        ) : (
          <IconButton
            isFilled
            icon={editTarget ? Check : ArrowUp}
            label={editTarget ? t('common.save') : t('chat.send')}
            disabled={isBlank}
            onPress={submitText}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { borderTopWidth: sizes.border, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'flex-end', padding: spacing.sm },
  rowWithButtons: { paddingStart: spacing.xs },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: (sizes.touchTarget - typeScale.body.lineHeight) / 2,
  },
}));
