import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/school/form-screen';
import { FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { MAX_PRIVACY_NOTICE_LENGTH, privacyNoticeFormSchema } from '@/domain/school/forms';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

const VISIBLE_LINE_COUNT = 16;

export default function EditPrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { privacyNotice } = useAccount().school;
  const { runCommand, refusal } = useSaveCommand('updatePrivacyNotice', useMountedCallback(navigateBack));
  const { control, handleSubmit, formState } = useSchemaForm(privacyNoticeFormSchema, { privacyNotice });
  const { length } = useWatch({ control, name: 'privacyNotice' });

  return (
    <FormScreen
      title={t('school.privacyNotice.title')}
      formState={formState}
      refusal={refusal}
      onSubmit={handleSubmit((values) => runCommand(values))}
    >
      <Text color="secondary">{t('school.privacyNotice.explanation')}</Text>
      <FormTextField
        control={control}
        name="privacyNotice"
        label={t('school.privacyNotice.label')}
        hint={t('school.privacyNotice.length', { length, limit: MAX_PRIVACY_NOTICE_LENGTH })}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
      />
    </FormScreen>
  );
}
