import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useSheet } from '../components/Sheet';
import { StackPage } from '../components/StackPage';
import { useToast } from '../components/Toast';
import { useDiscardConfirmation } from '../components/useDiscardConfirmation';
import { describeError } from '../i18n/describeError';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/routes';
import {
  buildAutoReplyForm,
  findAutoReplyErrors,
  serializeAutoReplyForm,
  type AutoReplyForm,
} from '../settings/autoReplyForm';
import { AutoReplyFields } from '../settings/components/AutoReplyFields';
import { SaveError } from '../settings/components/SaveError';
import { settingsQueries } from '../settings/settingsQueries';
import { useActiveStore } from '../stores/activeStore';

export function AutoReplyEditorScreen({ route }: ScreenProps<'AutoReplyEditor'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { locale } = useServices();
  const { storeId } = useActiveStore();
  const { currentData: autoReplies } = settingsQueries.endpoints.listAutoReplies.useQuery(storeId);
  const [saveAutoReply, saving] = settingsQueries.endpoints.saveAutoReply.useMutation();
  const [deleteAutoReply, deletion] = settingsQueries.endpoints.deleteAutoReply.useMutation();
  const deletionSheet = useSheet();

  const savedReply = autoReplies?.find(({ id }) => id === route.params.autoReplyId);
  const [initialReply] = useState(savedReply);
  // Only edited fields are held here, so another admin's changes to the others appear live.
  const [edits, setEdits] = useState<Partial<AutoReplyForm>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const savedForm = buildAutoReplyForm(savedReply ?? initialReply, locale.timeZone);
  const form = { ...savedForm, ...edits };
  const errors = findAutoReplyErrors(form);
  const isValid = !Object.values(errors).some(Boolean);
  const isDeletedElsewhere = initialReply && !savedReply && deletion.isUninitialized;
  const { discardSheet, goBackWithoutConfirmation } = useDiscardConfirmation(
    JSON.stringify(form) !== JSON.stringify(savedForm)
  );

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (!isValid) {
      return;
    }
    const request = { storeId, autoReplyId: savedReply?.id, form: serializeAutoReplyForm(form) };
    const { error } = await saveAutoReply(request);
    if (!error) {
      goBackWithoutConfirmation();
    }
  }

  async function submitDeletion(autoReplyId: string): Promise<void> {
    const { error } = await deleteAutoReply({ storeId, autoReplyId });
    if (error) {
      showToast({ text: describeError(error) });
    } else {
      goBackWithoutConfirmation();
    }
  }

  return (
    <StackPage
      banner={<SaveError error={saving.error} hasInvalidField={hasSubmitted && !isValid} />}
      headerAction={
        <Button
          isLoading={saving.isLoading}
          label={t(saving.isLoading ? 'settings.saving' : 'common.save')}
          onPress={() => void submitForm()}
          size="compact"
        />
      }
      title={t(initialReply ? 'settings.autoReplies.edit' : 'settings.autoReplies.create')}
    >
      {isDeletedElsewhere && (
        <Banner icon={Info} text={t('settings.autoReplies.deletedElsewhere')} tone="warning" />
      )}
      <AutoReplyFields
        errors={hasSubmitted ? errors : {}}
        form={form}
        onChange={changes => setEdits(previousEdits => ({ ...previousEdits, ...changes }))}
      />
      {savedReply && (
        <Button
          icon={Trash}
          isLoading={deletion.isLoading}
          label={t('settings.autoReplies.delete')}
          onPress={deletionSheet.open}
          variant="danger"
        />
      )}
      {initialReply && (
        <ConfirmSheet
          confirmLabel={t('common.delete')}
          controller={deletionSheet}
          description={t('settings.autoReplies.deleteDescription')}
          onConfirm={() => void submitDeletion(initialReply.id)}
          title={t('settings.autoReplies.deleteTitle')}
        />
      )}
      {discardSheet}
    </StackPage>
  );
}
