import { useTranslation } from 'react-i18next';

import type { AutoReplyTrigger } from '../../api/settingsApi';
import { FieldGroup } from '../../components/FieldGroup';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { measureText } from '../../messages/messageRules';
import { MAX_BODY_LENGTH, type AutoReplyErrors, type AutoReplyForm } from '../autoReplyForm';
import { TRIGGER_ICONS } from './AutoReplyCard';
import { HoursFields } from './HoursFields';

const TRIGGERS: AutoReplyTrigger[] = ['first_message', 'outside_hours', 'keyword'];

interface AutoReplyFieldsProps {
  form: AutoReplyForm;
  errors: AutoReplyErrors;
  onChange: (changes: Partial<AutoReplyForm>) => void;
}

export function AutoReplyFields({ form, errors, onChange }: AutoReplyFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        counter={t('common.lengthCounter', {
          length: measureText(form.body),
          limit: MAX_BODY_LENGTH,
        })}
        error={errors.body}
        label={t('settings.autoReplies.body')}
        multiline
        onChangeText={body => onChange({ body })}
        placeholder={t('settings.autoReplies.bodyPlaceholder')}
        value={form.body}
      />
      <FieldGroup label={t('settings.autoReplies.triggerLabel')}>
        <ListGroup>
          {TRIGGERS.map(trigger => (
            <ListRow
              description={t(`settings.autoReplies.triggerHints.${trigger}`)}
              icon={TRIGGER_ICONS[trigger]}
              isSelected={trigger === form.trigger}
              key={trigger}
              onPress={() => onChange({ trigger })}
              title={t(`settings.autoReplies.triggers.${trigger}`)}
            />
          ))}
        </ListGroup>
      </FieldGroup>
      {form.trigger === 'keyword' && (
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          error={errors.keyword}
          hint={t('settings.autoReplies.keywordHint')}
          label={t('settings.autoReplies.keyword')}
          onChangeText={keyword => onChange({ keyword })}
          placeholder={t('settings.autoReplies.keywordPlaceholder')}
          value={form.keyword}
        />
      )}
      {form.trigger === 'outside_hours' && (
        <HoursFields errors={errors} form={form} onChange={onChange} />
      )}
      <ListGroup>
        <SwitchRow
          isOn={form.active}
          onChange={active => onChange({ active })}
          title={t('settings.autoReplies.active')}
        />
      </ListGroup>
    </>
  );
}
