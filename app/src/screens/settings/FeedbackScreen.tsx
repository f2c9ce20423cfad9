import { feedbackSchema } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, Text, useToast } from '../../components/common';
import { Editor, TextField, useSchemaForm } from '../../components/forms';
import { APP_VERSION } from '../../constants/version';
import { useEditor } from '../../hooks/useEditor';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation, useParams } from '../../navigation/hooks';

const schema = feedbackSchema.pick(['message', 'replyTo']);

export function FeedbackScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { goBack } = useAppNavigation();
  const { online } = useSyncStatus();
  const editor = useEditor('feedback', useParams<'Feedback'>());
  const { initial, save } = editor;
  const form = useSchemaForm(schema, { message: initial?.message ?? '', replyTo: initial?.replyTo ?? '' });
  return (
    <Editor
      record={editor}
      form={form}
      saveLabel={t('settings.feedback.send')}
      onSave={(feedback) => save({ ...feedback, appVersion: APP_VERSION })}
      onDone={() => {
        toast(t(online ? 'settings.feedback.thanks' : 'settings.feedback.queued'));
        goBack();
      }}
    >
      <Text variant="small" color="textSecondary">
        {t('settings.feedback.intro')}
      </Text>
      <Card>
        <TextField
          control={form.control}
          name="message"
          label={t('settings.feedback.message')}
          hint={t('settings.feedback.messageHint')}
          multiline
        />
        <TextField
          control={form.control}
          name="replyTo"
          label={t('settings.feedback.replyTo')}
          optional
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </Editor>
  );
}
