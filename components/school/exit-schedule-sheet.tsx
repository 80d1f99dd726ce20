import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeField } from '@/components/ui/date-time-fields';
import { FormField } from '@/components/ui/form-field';
import type { ExitSchedule } from '@/domain/school/exit-schedule';
import { exitScheduleFormSchema } from '@/domain/school/forms';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { ColorField } from './color-field';
import { type Draft, FormSheet } from './form-sheet';

interface ExitScheduleSheetProps {
  exitSchedule: Draft<ExitSchedule>;
  onClose(): void;
}

export function ExitScheduleSheet({
  exitSchedule: { id, time, colorHex },
  onClose,
}: ExitScheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, refusal } = useSaveCommand('saveExitSchedule', onClose);
  const { control, handleSubmit, formState } = useSchemaForm(exitScheduleFormSchema, { time, colorHex });
  const deletionText = t('school.exitSchedules.delete', { time, returnObjects: true });

  return (
    <FormSheet
      title={t(id ? 'school.exitSchedules.edit' : 'school.exitSchedules.new')}
      formState={formState}
      refusal={refusal}
      onSubmit={handleSubmit((values) => runCommand({ id, ...values }))}
      onClose={onClose}
      deletion={{ command: 'deleteExitSchedule', id, text: deletionText }}
    >
      <FormField control={control} name="time">
        {(field) => <TimeField {...field} label={t('school.exitSchedules.time')} />}
      </FormField>
      <FormField control={control} name="colorHex">
        {(field) => <ColorField {...field} />}
      </FormField>
    </FormSheet>
  );
}
