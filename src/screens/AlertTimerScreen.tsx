import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/FieldGroup';
import { StackPage } from '../components/StackPage';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useDiscardConfirmation } from '../components/useDiscardConfirmation';
import type { ScreenProps } from '../navigation/routes';
import { ReadOnlyNote } from '../settings/components/ReadOnlyNote';
import { SaveError } from '../settings/components/SaveError';
import { settingsQueries } from '../settings/settingsQueries';
import { parseTimerMinutes, TIMERS } from '../settings/timerRules';
import { QueryPlaceholder } from '../state/QueryPlaceholder';
import { useActiveStore } from '../stores/activeStore';
import { formatMinutes } from '../time/formatMinutes';

export function AlertTimerScreen({ route }: ScreenProps<'AlertTimer'>) {
  const { t } = useTranslation();
  const { timerName } = route.params;
  const { min, max, presets } = TIMERS[timerName];
  const { storeId, isAdmin } = useActiveStore();
  const query = settingsQueries.endpoints.getStoreSettings.useQuery(storeId);
  const [updateSettings, saving] = settingsQueries.endpoints.updateStoreSettings.useMutation();
  // Until the agent types, the field follows the saved value, which another admin can change.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const savedMinutes = query.currentData?.[timerName];
  const text = typedText ?? String(savedMinutes);
  const minutes = parseTimerMinutes(text, timerName);
  const { discardSheet, goBackWithoutConfirmation } = useDiscardConfirmation(
    isAdmin && typedText !== null && minutes !== savedMinutes
  );

  async function saveMinutes(): Promise<void> {
    setHasSubmitted(true);
    if (minutes === null) {
      return;
    }
    const { error } = await updateSettings({ storeId, update: { [timerName]: minutes } });
    if (!error) {
      goBackWithoutConfirmation();
    }
  }

  return (
    <StackPage
      banner={<SaveError error={saving.error} />}
      description={t(`settings.timers.${timerName}.description`)}
      title={t(`settings.timers.${timerName}.title`)}
    >
      {savedMinutes === undefined && (
        <QueryPlaceholder errorTitle={t('settings.loadFailed')} query={query} />
      )}
      {savedMinutes !== undefined && !isAdmin && (
        <Card>
          <Text variant="heading">{formatMinutes(savedMinutes, 'long')}</Text>
        </Card>
      )}
      {savedMinutes !== undefined && isAdmin && (
        <>
          <TextField
            counter={minutes === null ? undefined : formatMinutes(minutes, 'long')}
            error={
              hasSubmitted && minutes === null
                ? t('settings.timers.invalid', { min, max })
                : undefined
            }
            hint={t('settings.timers.hint', { min, max })}
            keyboardType="number-pad"
            label={t('settings.timers.field')}
            onChangeText={setTypedText}
            onSubmitEditing={() => void saveMinutes()}
            selectTextOnFocus
            value={text}
          />
          <ChipRow>
            {presets.map(preset => (
              <Chip
                isChecked={preset === minutes}
                key={preset}
                label={formatMinutes(preset, 'short')}
                onPress={() => setTypedText(String(preset))}
              />
            ))}
          </ChipRow>
          <Button
            isLoading={saving.isLoading}
            label={t(saving.isLoading ? 'settings.saving' : 'common.save')}
            onPress={() => void saveMinutes()}
          />
        </>
      )}
      <ReadOnlyNote />
      {discardSheet}
    </StackPage>
  );
}
