import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HEADER_BANNER_STYLE } from '../components/Banner';
import { Button } from '../components/Button';
import { ErrorBanner } from '../components/ErrorBanner';
import { StackPage } from '../components/StackPage';
import { TextField } from '../components/TextField';
import { useToast } from '../components/Toast';
import { useCursorInsertion } from '../components/useCursorInsertion';
import { useDiscardConfirmation } from '../components/useDiscardConfirmation';
import { cleanText, measureText } from '../messages/messageRules';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/routes';
import { PlaceholderChips } from '../quickReplies/components/PlaceholderChips';
import { findUnknownPlaceholder } from '../quickReplies/placeholders';
import { quickReplyQueries, useQuickReplies } from '../quickReplies/quickReplyQueries';
import { MAX_LENGTHS, validateField, type QuickReplyField } from '../quickReplies/quickReplyRules';
import { describeFailure, useUndoableDeletion } from '../quickReplies/useQuickReplyActions';
import { useActiveStore } from '../stores/activeStore';

export function QuickReplyEditorScreen({ route }: ScreenProps<'QuickReplyEditor'>) {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const { storeId } = useActiveStore();
  const showToast = useToast();
  const deleteReply = useUndoableDeletion();
  const [saveReply, saveRequest] = quickReplyQueries.useSaveQuickReplyMutation();
  const { quickReplyId, initialBody = '' } = route.params ?? {};
  const savedReply = useQuickReplies()?.find(({ id }) => id === quickReplyId);

  // The id stays the same across retries, so a lost response creates no duplicate.
  const [initialValues] = useState(
    () => savedReply ?? { id: generateUuid(), title: '', body: initialBody }
  );
  const [title, setTitle] = useState(initialValues.title);
  const [body, setBody] = useState(initialValues.body);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const bodyInput = useCursorInsertion(body, setBody);
  const { discardSheet, goBackWithoutConfirmation } = useDiscardConfirmation(
    title !== initialValues.title || body !== initialValues.body
  );
  const unknownPlaceholder = findUnknownPlaceholder(body);

  function buildFieldProps(field: QuickReplyField, value: string) {
    const length = measureText(value);
    return {
      counter: t('common.lengthCounter', { length, limit: MAX_LENGTHS[field] }),
      editable: !saveRequest.isLoading,
      error: hasSubmitted || length > 0 ? validateField(field, value) : undefined,
      label: t(`quickReplies.editor.${field}`),
      placeholder: t(`quickReplies.editor.${field}Placeholder`),
      value,
    };
  }

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (validateField('title', title) ?? validateField('body', body)) {
      return;
    }
    const { error } = await saveReply({
      id: initialValues.id,
      store_id: storeId,
      title: cleanText(title),
      body: cleanText(body),
      favorite: savedReply?.favorite ?? false,
    });
    if (!error) {
      showToast({ text: t('quickReplies.saved') });
      goBackWithoutConfirmation();
    }
  }

  return (
    <StackPage
      banner={
        saveRequest.isError && (
          <ErrorBanner
            style={HEADER_BANNER_STYLE}
            text={describeFailure('save', saveRequest.error)}
          />
        )
      }
      headerAction={
        <Button
          isLoading={saveRequest.isLoading}
          label={t('common.save')}
          onPress={() => void submitForm()}
          size="compact"
        />
      }
      title={t(quickReplyId ? 'quickReplies.editor.editTitle' : 'quickReplies.create')}
    >
      <TextField
        autoFocus={!quickReplyId}
        hint={t('quickReplies.editor.titleHint')}
        onChangeText={setTitle}
        onSubmitEditing={bodyInput.focusInput}
        returnKeyType="next"
        submitBehavior="submit"
        {...buildFieldProps('title', title)}
      />
      <TextField
        hint={
          unknownPlaceholder &&
          t('quickReplies.editor.unknownPlaceholder', { placeholder: unknownPlaceholder })
        }
        multiline
        onChangeText={setBody}
        style={styles.body}
        {...buildFieldProps('body', body)}
        {...bodyInput.inputProps}
      />
      <PlaceholderChips onInsert={bodyInput.insertText} />
      {savedReply && (
        <Button
          icon={Trash}
          label={t('quickReplies.editor.delete')}
          onPress={() => {
            deleteReply(savedReply);
            goBackWithoutConfirmation();
          }}
          style={styles.deleteButton}
          variant="danger"
        />
      )}
      {discardSheet}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the placeholder chips near the cursor in a long reply.
  body: { height: 176 },
  deleteButton: { marginTop: 'auto' },
});
