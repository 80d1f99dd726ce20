import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmCommandButton } from '@/components/school/confirm-command';
import { FormScreen } from '@/components/school/form-screen';
import { NameField } from '@/components/school/name-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TimeField } from '@/components/ui/date-time-fields';
import { FormField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { routeFormSchema, type RouteFormValues } from '@/domain/transport/commands';
import { MAX_ROUTE_STOP_COUNT, type Route } from '@/domain/transport/route';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

const NEW_STOP: RouteFormValues['stops'][number] = { stopId: null, name: '', time: '' };

/** A null `route` creates one. */
export function RouteForm({ route }: { route: Route | null }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, refusal } = useSaveCommand(
    'saveRoute',
    useMountedCallback(({ routeId }) => (route ? navigateBack() : router.replace(`/admin/routes/${routeId}`))),
    t('transport.form.saved'),
  );
  const { control, handleSubmit, formState } = useSchemaForm(routeFormSchema, {
    name: route?.name ?? '',
    stops: route?.stops.map(({ id, name, time }) => ({ stopId: id, name, time })) ?? [NEW_STOP],
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'stops' });

  const submitForm = handleSubmit((values) => runCommand({ ...values, routeId: route?.id ?? null }));

  return (
    <FormScreen
      title={t(route ? 'transport.edit' : 'transport.add')}
      formState={formState}
      refusal={refusal}
      onSubmit={submitForm}
    >
      <NameField control={control} name="name" label={t('transport.form.name')} />
      <SectionLabel>{t('transport.stops')}</SectionLabel>
      <Text variant="caption" color="muted">
        {t('transport.form.stopsHint')}
      </Text>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <NameField
              control={control}
              name={`stops.${index}.name`}
              label={t('transport.form.stopName', { number })}
            />
            <View style={[layout.row, styles.timeRow]}>
              <View style={layout.fill}>
                <FormField control={control} name={`stops.${index}.time`}>
                  {(field) => <TimeField {...field} label={t('transport.form.stopTime')} />}
                </FormField>
              </View>
              {fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  label={t('transport.form.removeStop', { number })}
                  onPress={() => remove(index)}
                />
              )}
            </View>
          </Card>
        );
      })}
      {fields.length < MAX_ROUTE_STOP_COUNT && (
        <Button variant="secondary" icon="add" label={t('transport.form.addStop')} onPress={() => append(NEW_STOP)} />
      )}
      {route && (
        <ConfirmCommandButton
          command="deleteRoute"
          input={{ routeId: route.id }}
          text={t('transport.delete', { returnObjects: true, name: route.name })}
          onAccepted={() => router.dismissTo('/admin/routes')}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ timeRow: { alignItems: 'flex-end' } });
