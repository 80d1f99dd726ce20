import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/school/form-screen';
import { LanguageField } from '@/components/school/language-field';
import { NameField } from '@/components/school/name-field';
import { Section } from '@/components/school/profile-layout';
import { RadioRow, SwitchRow } from '@/components/ui/choice-rows';
import { FormField, FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { schoolSettingsFormSchema } from '@/domain/school/forms';
import { schoolPolicySchema } from '@/domain/school/school';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';

const SWITCH_FIELDS = {
  relativeAuthorization: 'policy.isRelativeAuthorizationEnabled',
  exitValidation: 'policy.requireExitValidationDefault',
  attendanceStatus: 'attendanceStatusVisible',
} as const;

export default function PoliciesScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, language, policy, attendanceStatusVisible, timeZone, privacyNotice } = useAccount().school;
  const { runCommand, refusal } = useSaveCommand('updateSchoolSettings', useMountedCallback(navigateBack));
  const { control, handleSubmit, formState } = useSchemaForm(schoolSettingsFormSchema, {
    name,
    language,
    attendanceStatusVisible,
    policy: {
      ...policy,
      tempAuthMaxHours: String(policy.tempAuthMaxHours),
      notCollectedAfterMinutes: String(policy.notCollectedAfterMinutes),
    },
  });

  function renderNumberField(fieldName: 'tempAuthMaxHours' | 'notCollectedAfterMinutes'): ReactNode {
    const { minValue, maxValue } = schoolPolicySchema.shape[fieldName];
    return (
      <FormTextField
        control={control}
        name={`policy.${fieldName}`}
        label={t(`school.policies.${fieldName}`, { min: minValue, max: maxValue })}
        hint={t(`school.policies.${fieldName}Hint`)}
        keyboardType="number-pad"
        returnKeyType="done"
      />
    );
  }

  function renderSwitch(switchName: keyof typeof SWITCH_FIELDS): ReactNode {
    return (
      <FormField control={control} name={SWITCH_FIELDS[switchName]}>
        {({ value, onChange }) => (
          <SwitchRow
            {...t(`school.policies.${switchName}`, { returnObjects: true })}
            isChecked={value}
            onChange={onChange}
          />
        )}
      </FormField>
    );
  }

  return (
    <FormScreen
      title={t('home.menu.policies')}
      formState={formState}
      refusal={refusal}
      onSubmit={handleSubmit((values) => runCommand(values))}
    >
      <NameField
        control={control}
        name="name"
        label={t('school.policies.name')}
        hint={t('school.policies.timeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
      />
      <FormField control={control} name="language">
        {(field) => (
          <LanguageField {...field} label={t('school.policies.language')} hint={t('school.policies.languageHint')} />
        )}
      </FormField>
      <Row
        icon="shield-checkmark-outline"
        title={t('school.privacyNotice.title')}
        subtitle={t(privacyNotice ? 'school.privacyNotice.written' : 'school.privacyNotice.missing')}
        onPress={() => router.push('/admin/privacy-notice')}
      />
      <Section label={t('school.policies.sections.pickup')}>
        {renderNumberField('tempAuthMaxHours')}
        {renderNumberField('notCollectedAfterMinutes')}
        {renderSwitch('relativeAuthorization')}
        {renderSwitch('exitValidation')}
      </Section>
      <Section label={t('school.policies.sections.photos')}>
        <FormField control={control} name="policy.photoCapture">
          {({ value, onChange }) =>
            schoolPolicySchema.shape.photoCapture.options.map((option) => (
              <RadioRow
                key={option}
                title={t(`school.policies.photoCapture.${option}`)}
                isChecked={option === value}
                onChange={() => onChange(option)}
              />
            ))
          }
        </FormField>
        <Text variant="caption" color="muted">
          {t('school.policies.photoCaptureHint')}
        </Text>
      </Section>
      <Section label={t('school.policies.sections.attendance')}>{renderSwitch('attendanceStatus')}</Section>
    </FormScreen>
  );
}
