import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnPhoneField } from '@/components/account/account-fields';
import { RelationshipField } from '@/components/account/relationship-field';
import { SignOutButton } from '@/components/account/sign-out-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Hero } from '@/components/ui/hero';
import { Logo } from '@/components/ui/logo';
import { RefusalNotice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { PhotoField } from '@/components/ui/photo-field';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { UploadStatus } from '@/components/ui/upload-status';
import { useAccount } from '@/contexts/account-context';
import { FAMILY_ROLES, hasRole } from '@/domain/account/user';
import { useProfileSetup } from '@/hooks/account/use-profile-setup';

function ProfileSetupHero(): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  return (
    <Hero>
      <Logo size={48} />
      <Text variant="section" color="gold">
        {school.name}
      </Text>
      <Text role="heading" variant="hero">
        {t('signUp.profile.title')}
      </Text>
      <Text color="secondary">{t('signUp.profile.message')}</Text>
    </Hero>
  );
}

function SkipPhotoSheet({ onSkip, onClose }: { onSkip(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button icon="camera-outline" label={t('account.photo.add')} onPress={onClose} />
      <Button variant="secondary" label={t('signUp.profile.skip.action')} onPress={onSkip} />
    </>
  );
  return (
    <Sheet title={t('signUp.profile.skip.title')} footer={footer} onClose={onClose}>
      <Text color="secondary">{t('signUp.profile.skip.message')}</Text>
    </Sheet>
  );
}

/** The only screen of an active account whose profile is not complete. */
export default function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { control, canAddPhoto, file, setFile, photoSave, submitForm, isPending, refusal } = useProfileSetup();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);

  function skipPhoto(): void {
    setIsConfirmingSkip(false);
    submitForm();
  }

  const footer = (
    <>
      <UploadStatus progress={photoSave.progress} refusal={photoSave.refusal} />
      <RefusalNotice refusal={refusal} />
      <Button
        label={t(photoSave.refusal || refusal ? 'common.tryAgain' : 'signUp.profile.action')}
        isLoading={isPending}
        onPress={canAddPhoto && !file ? () => setIsConfirmingSkip(true) : submitForm}
      />
    </>
  );
  return (
    <Screen hero={<ProfileSetupHero />} footer={footer} hasConnectionBanner={false}>
      <Row icon="person-outline" title={user.name} subtitle={t('signUp.profile.signInEmail', { email: user.email })} />
      <Card>
        {canAddPhoto ? (
          <PhotoField
            label={t('account.photo.title')}
            hint={t('account.photo.hint')}
            personName={user.name}
            value={file}
            onChange={setFile}
          />
        ) : (
          <Row
            leading={<Photo name={user.name} url={user.photoUrl} size={84} />}
            title={t('account.photo.title')}
            subtitle={t(user.photoUrl ? 'signUp.profile.photoOnFile' : 'signUp.profile.photoBySchool')}
          />
        )}
        {hasRole(user, FAMILY_ROLES) && user.relationship === null && (
          <FormField control={control} name="relationship">
            {(field) => <RelationshipField {...field} label={t('signUp.relationship')} />}
          </FormField>
        )}
        <OwnPhoneField control={control} name="phone" />
      </Card>
      <SignOutButton />
      {isConfirmingSkip && <SkipPhotoSheet onSkip={skipPhoto} onClose={() => setIsConfirmingSkip(false)} />}
    </Screen>
  );
}
