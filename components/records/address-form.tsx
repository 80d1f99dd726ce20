import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { FormScreen } from '@/components/school/form-screen';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-field';
import { navigateBack } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { type Address, addressFormSchema } from '@/domain/records/address';
import { useSaveCommand } from '@/hooks/school/use-save-command';
import { useMountedCallback } from '@/hooks/ui/use-mounted-callback';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { SavedAtCaption } from './saved-at-caption';

const EMPTY_ADDRESS = { street: '', city: '', zip: '' };

export function AddressForm({ address }: { address: Address | null }): ReactNode {
  const { t } = useTranslation();
  const closeForm = useMountedCallback(navigateBack);
  const { runCommand, refusal } = useSaveCommand('saveAddress', closeForm, t('records.address.saved'));
  const { control, handleSubmit, formState, setFocus } = useSchemaForm(addressFormSchema, address ?? EMPTY_ADDRESS);

  const submitForm = handleSubmit(runCommand);

  return (
    <FormScreen title={t('records.address.title')} formState={formState} refusal={refusal} onSubmit={submitForm}>
      <Notice tone="link" icon="shield-checkmark" message={t('records.address.privacy')} />
      <Card>
        <FormTextField
          control={control}
          name="street"
          label={t('records.address.street')}
          autoComplete="street-address"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('city')}
        />
        <FormTextField
          control={control}
          name="city"
          label={t('records.address.city')}
          autoComplete={Platform.select({ android: 'postal-address-locality' })}
          textContentType="addressCity"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('zip')}
        />
        <FormTextField
          control={control}
          name="zip"
          label={t('records.address.zip')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </Card>
      <SavedAtCaption record={address} />
    </FormScreen>
  );
}
