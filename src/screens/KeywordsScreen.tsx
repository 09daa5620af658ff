import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { StackPage } from '../components/StackPage';
import { useToast } from '../components/Toast';
import { KeywordChips } from '../settings/components/KeywordChips';
import { KeywordField } from '../settings/components/KeywordField';
import { ReadOnlyNote } from '../settings/components/ReadOnlyNote';
import { SaveError } from '../settings/components/SaveError';
import { settingsQueries } from '../settings/settingsQueries';
import { useAppStore } from '../state/hooks';
import { QueryPlaceholder } from '../state/QueryPlaceholder';
import { useActiveStore } from '../stores/activeStore';

export function KeywordsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useAppStore();
  const { storeId, isAdmin } = useActiveStore();
  const query = settingsQueries.endpoints.getStoreSettings.useQuery(storeId);
  const [updateSettings, saving] = settingsQueries.endpoints.updateStoreSettings.useMutation();
  const keywords = query.currentData?.keywords;

  /** Reads the list when it is called, because Undo runs after later renders. */
  async function changeKeywords(change: (savedKeywords: string[]) => string[]): Promise<boolean> {
    const { data } = settingsQueries.endpoints.getStoreSettings.select(storeId)(store.getState());
    if (!data) {
      return false;
    }
    const { error } = await updateSettings({
      storeId,
      update: { keywords: change(data.keywords) },
    });
    return !error;
  }

  function addKeywords(newKeywords: string[]): Promise<boolean> {
    return changeKeywords(savedKeywords => [...savedKeywords, ...newKeywords]);
  }

  async function removeKeyword(keyword: string): Promise<void> {
    if (await changeKeywords(savedKeywords => savedKeywords.filter(item => item !== keyword))) {
      showToast({
        text: t('settings.keywords.removed', { keyword }),
        action: { label: t('common.undo'), onPress: () => void addKeywords([keyword]) },
      });
    }
  }

  return (
    <StackPage
      banner={<SaveError error={saving.error} />}
      description={t('settings.keywords.description')}
      title={t('settings.keywords.title')}
    >
      <ReadOnlyNote />
      {!keywords && <QueryPlaceholder errorTitle={t('settings.loadFailed')} query={query} />}
      {keywords && isAdmin && (
        <KeywordField existingKeywords={keywords} isSaving={saving.isLoading} onAdd={addKeywords} />
      )}
      {keywords?.length === 0 && (
        <EmptyState
          description={t('settings.keywords.emptyDescription')}
          icon={Flag}
          title={t('settings.keywords.emptyTitle')}
        />
      )}
      {keywords && keywords.length > 0 && (
        <KeywordChips
          isDisabled={saving.isLoading}
          keywords={keywords}
          onRemove={isAdmin ? keyword => void removeKeyword(keyword) : undefined}
        />
      )}
    </StackPage>
  );
}
