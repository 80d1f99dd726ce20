import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form-field';
import { Photo } from '@/components/ui/photo';
import { restrictionsCommands } from '@/domain/restrictions/commands';
import type { RestrictionListItem } from '@/domain/restrictions/restriction-list';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { toggleItem } from '@/utils/selection';

export interface RestrictionSheetProps {
  item: RestrictionListItem;
  onClose(): void;
}

export function LiftRestrictionSheet({ item, onClose }: RestrictionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useSaveCommand('liftRestriction', onClose, t('restrictions.lift.done'));
  const { control, handleSubmit } = useSchemaForm(restrictionsCommands.liftRestriction.input, {
    personId: item.id,
    studentIds: item.students.map(({ id }) => id),
  });

  const submitForm = handleSubmit((input) => runCommand(input));

  return (
    <ConfirmSheet
      title={t('restrictions.lift.title')}
      message={t(`restrictions.lift.messages.${item.userId === null ? 'person' : 'account'}`, { name: item.name })}
      confirmLabel={t('restrictions.lift.confirm')}
      isPending={isPending}
      refusal={refusal}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormField control={control} name="studentIds">
        {({ value, onChange, error }) => (
          <Field label={t('restrictions.lift.students')} error={error}>
            {item.students.map(({ id, name, photoUrl }) => (
              <CheckboxRow
                key={id}
                leading={<Photo name={name} url={photoUrl} />}
                title={name}
                isChecked={value.includes(id)}
                onChange={() => onChange(toggleItem(value, id))}
              />
            ))}
          </Field>
        )}
      </FormField>
    </ConfirmSheet>
  );
}
