import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { InputSheet } from '@/components/ui/input-sheet';
import { RefusalNotice } from '@/components/ui/notice';
import { SegmentedField } from '@/components/ui/segmented-field';
import { Text } from '@/components/ui/text';
import { phoneAnswerFormSchema } from '@/domain/exit-validations/commands';
import { exitAnswerSchema } from '@/domain/exit-validations/exit-validation';
import { getFirstName } from '@/domain/text/names';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import type { ValidationProps } from './validation-question';

function PhoneAnswerSheet({ validation, student, onClose }: ValidationProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand(
    'recordPhoneAnswer',
    onClose,
    t('exitValidations.phone.done'),
  );
  const { control, handleSubmit, formState } = useSchemaForm(phoneAnswerFormSchema, { reason: '' });
  const question = t('exitValidations.question', { name: getFirstName(student.name) });
  const options = exitAnswerSchema.options.map((value) => ({
    value,
    label: t(`exitValidations.phone.answers.${value}`),
  }));

  const submitForm = handleSubmit((values) => runCommand({ ...values, validationId: validation.id }));

  return (
    <InputSheet
      title={t('exitValidations.phone.title')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t('exitValidations.phone.confirm')} isLoading={isPending} onPress={submitForm} />}
    >
      <Text color="secondary">{t('exitValidations.phone.message')}</Text>
      <FormField control={control} name="answer">
        {(field) => <SegmentedField {...field} label={question} options={options} />}
      </FormField>
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        hint={t('exitValidations.phone.reasonHint')}
        returnKeyType="done"
      />
      <RefusalNotice refusal={refusal} />
    </InputSheet>
  );
}

/** Lets an admin record the answer that the master gave by telephone. */
export function PhoneAnswerButton(props: ValidationProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="create-outline"
        label={t('exitValidations.phone.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PhoneAnswerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
