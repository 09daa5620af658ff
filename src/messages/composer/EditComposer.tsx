import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/messageApi';
import { IconButton } from '../../components/IconButton';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { canSendContent, cleanText } from '../messageRules';
import { useMessageChange } from '../useMessageChange';
import { ComposerField } from './ComposerField';
import { ComposerFrame } from './ComposerFrame';

export interface MessageEdit {
  message: Message;
  text: string;
}

interface EditComposerProps {
  edit: MessageEdit;
  /** Null ends the editing. */
  onChange: (edit: MessageEdit | null) => void;
}

/** Replaces the composer while a message is edited, which leaves the draft untouched. */
export function EditComposer({ edit, onChange }: EditComposerProps) {
  const { t } = useTranslation();
  const requestChange = useMessageChange();
  const { message, text } = edit;
  const body = cleanText(text);
  const isChanged = body !== (message.body ?? '');
  const { discardSheet } = useDiscardConfirmation(isChanged);

  async function saveEdit(): Promise<void> {
    onChange(null);
    // A refused edit returns to the field, so that the typed text is not lost.
    if (isChanged && !(await requestChange(message.id, { kind: 'edit', body }))) {
      onChange(edit);
    }
  }

  return (
    <ComposerFrame
      isNote={message.is_note}
      mode={{
        icon: Pencil,
        text: t('messages.composer.editing'),
        color: message.is_note ? 'warning' : 'accent',
        exit: { label: t('messages.composer.cancelEdit'), onPress: () => onChange(null) },
      }}
    >
      <ComposerField
        autoFocus
        onChangeText={nextText => onChange({ message, text: nextText })}
        placeholder={t('messages.composer.label')}
        submitButton={
          <IconButton
            icon={Check}
            isDisabled={!canSendContent(text, message.attachments.length)}
            label={t('messages.composer.saveEdit')}
            onPress={() => void saveEdit()}
            variant="primary"
          />
        }
        value={text}
      />
      {discardSheet}
    </ComposerFrame>
  );
}
