import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/school/form-screen';
import { DateField } from '@/components/ui/date-time-fields';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { SegmentedField } from '@/components/ui/segmented-field';
import { MultiSelectField } from '@/components/ui/select-field';
import { NOTICE_KINDS } from '@/domain/attendance/attendance-notice';
import { noticeFormSchema } from '@/domain/attendance/commands';
import { useStudentOptions } from '@/hooks/attendance/use-student-options';
import { useCommand } from '@/hooks/data/use-command';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { showToast } from '@/stores/toast-store';

export default function NewAttendanceNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const schoolDay = useSchoolDay();
  const directoryStatus = useDirectoryStatus();
  const studentOptions = useStudentOptions();
  const { runCommand, refusal } = useCommand('createAttendanceNotices');
  const { control, handleSubmit, formState } = useSchemaForm(noticeFormSchema, {
    studentIds: [],
    kind: 'absence',
    date: schoolDay,
    note: '',
  });

  const submitForm = handleSubmit(async (fields) => {
    const result = await runCommand(fields);
    if (!result.isAccepted) return;
    showToast(t('attendance.form.created', { count: result.output.noticeCount }));
    closeForm();
  });

  return (
    <FormScreen
      title={t('attendance.form.title')}
      submitLabel={t('attendance.form.submit')}
      prerequisite={directoryStatus}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <FormField control={control} name="studentIds">
        {(field) => <MultiSelectField {...field} label={t('attendance.form.students')} options={studentOptions} />}
      </FormField>
      <FormField control={control} name="kind">
        {({ value, onChange }) => (
          <SegmentedField
            label={t('attendance.form.kind')}
            options={NOTICE_KINDS.map((kind) => ({ value: kind, label: t(`attendance.kinds.${kind}`) }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormField control={control} name="date">
        {(field) => <DateField {...field} label={t('attendance.form.date')} maxDay={schoolDay} />}
      </FormField>
      <FormTextField control={control} name="note" label={t('attendance.form.note')} multiline />
    </FormScreen>
  );
}
