import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StudentGrid } from '@/components/family/student-grid';
import { Card } from '@/components/ui/card';
import { CodeText } from '@/components/ui/code-text';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { QrCode } from '@/components/ui/qr-code';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import { type Authorization, getAuthorizationStatus } from '@/domain/authorizations/authorization';
import { formatCode } from '@/domain/codes/code';
import { getFirstName } from '@/domain/text/names';
import { STATUS_RESOLUTION_MS } from '@/hooks/authorizations/use-authorizations';
import { useValidityText } from '@/hooks/authorizations/use-validity-text';
import { useNow } from '@/hooks/time/use-now';
import type { AuthorizationItem } from './authorization-row';

const QR_SIZE = 232;

/** What the person presents at the gate, or why they no longer can. */
function GateInstructions({ authorization }: { authorization: Authorization }): ReactNode {
  const { t } = useTranslation();
  const status = getAuthorizationStatus(authorization, useNow(STATUS_RESOLUTION_MS));
  const { code, qrToken } = authorization;
  const name = getFirstName(authorization.personName);

  if (status !== 'active') return <Notice tone="muted" message={t(`authorizations.card.${status}`)} />;
  if (!code || !qrToken)
    return (
      <Notice tone="link" icon="id-card-outline" message={t('authorizations.card.credentialInstructions', { name })} />
    );
  return (
    <>
      <QrCode value={qrToken} label={t('authorizations.card.qrLabel')} size={QR_SIZE} />
      <CodeText code={formatCode(code)} />
      <Text variant="caption" color="muted" isCentered>
        {t('authorizations.card.codeInstructions', { name })}
      </Text>
    </>
  );
}

/** Also shared as an image, so it names the school and uses calendar dates. */
export function AuthorizationCard({ authorization, students }: AuthorizationItem): ReactNode {
  const { school } = useAccount();
  const getValidityText = useValidityText('calendar');
  const { personName, personPhotoUrl, usedStudentIds } = authorization;
  return (
    <Card testID="authorization-card">
      <View style={layout.row}>
        <Logo size={24} />
        <Text variant="section" color="accent" style={layout.fill}>
          {school.name}
        </Text>
      </View>
      <View style={layout.row}>
        <Photo name={personName} url={personPhotoUrl} size={56} />
        <View style={layout.fill}>
          <Text variant="header">{personName}</Text>
          <Text variant="caption" color="secondary">
            {getValidityText(authorization)}
          </Text>
        </View>
      </View>
      <GateInstructions authorization={authorization} />
      <StudentGrid students={students} collectedStudentIds={usedStudentIds} />
    </Card>
  );
}
