import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { findKeywordError, parseKeywords } from '../keywordRules';

interface KeywordFieldProps {
  existingKeywords: string[];
  isSaving: boolean;
  /** Resolves to whether the keywords were saved. */
  onAdd: (keywords: string[]) => Promise<boolean>;
}

export function KeywordField({ existingKeywords, isSaving, onAdd }: KeywordFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { discardSheet } = useDiscardConfirmation(text.trim() !== '');

  async function addKeywords(): Promise<void> {
    const keywordError = findKeywordError(text, existingKeywords);
    setError(keywordError);
    if (!keywordError && !isSaving && (await onAdd(parseKeywords(text, existingKeywords)))) {
      // What the agent typed during the request stays in the field.
      setText(currentText => currentText.replace(text, ''));
    }
  }

  return (
    <>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        error={error}
        hint={t('settings.keywords.hint')}
        label={t('settings.keywords.field')}
        // A single-line field would turn the line breaks of a pasted list into spaces.
        multiline
        onChangeText={nextText => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={() => void addKeywords()}
        placeholder={t('settings.keywords.placeholder')}
        returnKeyType="done"
        style={styles.input}
        submitBehavior="submit"
        value={text}
      />
      <Button
        icon={Plus}
        isLoading={isSaving}
        label={t(isSaving ? 'settings.saving' : 'settings.keywords.add')}
        onPress={() => void addKeywords()}
        size="compact"
      />
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 160, minHeight: 70 },
});
