import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyStep } from '@/components/account/sign-up/privacy-step';
import { type CheckedCode, RegistrationCodeStep } from '@/components/account/sign-up/registration-code-step';
import { RegistrationDetailsStep } from '@/components/account/sign-up/registration-details-step';

export default function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const [checkedCode, setCheckedCode] = useState<CheckedCode | null>(null);
  const [isNoticeAccepted, setIsNoticeAccepted] = useState(false);

  if (!checkedCode) return <RegistrationCodeStep onChecked={setCheckedCode} />;
  if (!isNoticeAccepted)
    return (
      <PrivacyStep title={t('signUp.register.title')} school={checkedCode} onAccept={() => setIsNoticeAccepted(true)} />
    );
  return <RegistrationDetailsStep {...checkedCode} />;
}
