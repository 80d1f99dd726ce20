import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/school/form-screen';
import { FormField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import type { Option } from '@/components/ui/segmented-control';
import { MultiSelectField, SelectField } from '@/components/ui/select-field';
import { findById } from '@/domain/directory/directory';
import { sortByName } from '@/domain/text/search';
import { stopAssignmentFormSchema } from '@/domain/transport/commands';
import type { Route } from '@/domain/transport/route';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { joinDetails } from '@/utils/format';
import { formatStop } from '@/utils/transport/format-stop';

/** Every enrolled student, with their group and current route. */
function useStudentOptions(): Option<string>[] {
  const students = useGateCollection('students');
  const groups = useGateCollection('groups');
  const routes = useGateCollection('routes');
  const boardingPasses = useGateCollection('boardingPasses');

  return useMemo(
    () =>
      sortByName([...students.values()].filter(({ status }) => status === 'enrolled')).map(({ id, name, groupId }) => ({
        value: id,
        label: name,
        description: joinDetails(
          findById(groups, groupId)?.name,
          findById(routes, boardingPasses.get(id)?.routeId)?.name,
        ),
      })),
    [students, groups, routes, boardingPasses],
  );
}

export function StopAssignmentForm({
  route,
  initialStudentIds,
}: {
  route: Route;
  initialStudentIds: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { runCommand, refusal } = useSaveCommand(
    'assignRouteStop',
    useMountedCallback(navigateBack),
    t('transport.assign.done'),
  );
  const { control, handleSubmit, formState } = useSchemaForm(stopAssignmentFormSchema, {
    stopId: '',
    studentIds: initialStudentIds,
  });
  const studentOptions = useStudentOptions();
  const stopOptions = route.stops.map((stop) => ({ value: stop.id, label: formatStop(stop) }));

  const submitForm = handleSubmit((values) => runCommand({ ...values, routeId: route.id }));

  return (
    <FormScreen
      title={t('transport.assign.title')}
      submitLabel={t('transport.assign.confirm')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <Row icon="bus-outline" title={route.name} />
      <FormField control={control} name="stopId">
        {(field) => <SelectField {...field} label={t('transport.assign.stop')} options={stopOptions} />}
      </FormField>
      <FormField control={control} name="studentIds">
        {(field) => (
          <MultiSelectField
            {...field}
            label={t('transport.assign.students')}
            hint={t('transport.assign.studentsHint')}
            options={studentOptions}
          />
        )}
      </FormField>
      <Notice tone="warning" message={t('transport.assign.notice')} />
    </FormScreen>
  );
}
