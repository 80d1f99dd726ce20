import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IntroCard } from '@/components/account/intro-card';
import { PrivacyNotice } from '@/components/account/privacy-notice';
import { Button } from '@/components/ui/button';
import type { SchoolPreview } from '@/domain/account/redemption';
import { StepScreen } from './step-screen';

interface PrivacyStepProps {
  title: string;
  school: SchoolPreview;
  onAccept(): void;
}

export function PrivacyStep({ title, school, onAccept }: PrivacyStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen title={title} step="privacy" footer={<Button label={t('privacy.accept')} onPress={onAccept} />}>
      <IntroCard
        icon="shield-checkmark-outline"
        title={t('privacy.title')}
        message={t('privacy.intro', { schoolName: school.schoolName })}
      >
        <PrivacyNotice {...school} />
      </IntroCard>
    </StepScreen>
  );
}
