import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { RefusalNotice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { phoneAnswerFormSchema } from '@/domain/exit-validations/commands';
import { exitAnswerSchema } from '@/domain/exit-validations/exit-validation';
import { getFirstName } from '@/domain/text/names';
import { useCommand } from '@/hooks/data/use-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';
import type { ValidationProps } from './validation-question';

function PhoneAnswerSheet({ validation, student, onClose }: ValidationProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('recordPhoneAnswer');
  const { control, handleSubmit, formState } = useSchemaForm(phoneAnswerFormSchema, { reason: '' });
  const question = t('exitValidations.question', { name: getFirstName(student.name) });
  const options = exitAnswerSchema.options.map((value) => ({
    value,
    label: t(`exitValidations.phone.answers.${value}`),
  }));

  const submitForm = handleSubmit(async (values) => {
    const result = await runCommand({ ...values, validationId: validation.id });
    if (!result.isAccepted) return;
    showToast(t('exitValidations.phone.done'));
    onClose();
  });

  return (
    <Sheet
      title={t('exitValidations.phone.title')}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label={t('exitValidations.phone.confirm')} isLoading={isPending} onPress={submitForm} />}
    >
      <Text color="secondary">{t('exitValidations.phone.message')}</Text>
      <FormField control={control} name="answer">
        {({ value, onChange, error }) => (
          <Field label={question} error={error}>
            <SegmentedControl overflow="wrap" label={question} options={options} value={value} onChange={onChange} />
          </Field>
        )}
      </FormField>
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason')}
        hint={t('exitValidations.phone.reasonHint')}
        returnKeyType="done"
      />
      <RefusalNotice refusal={refusal} />
    </Sheet>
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
