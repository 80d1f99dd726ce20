import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WarningChip } from '@/components/ui/chip';
import { CheckboxRow } from '@/components/ui/choice-rows';
import { Notice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import { layout } from '@/constants/layout';
import type { ScanCardModel } from '@/hooks/gate/use-scan-card';
import { joinDetails } from '@/utils/format';
import { useStudentDetails } from './use-student-details';

export function CardStudents({ card }: { card: ScanCardModel }): ReactNode {
  const { t } = useTranslation();
  const getStudentDetails = useStudentDetails();
  const { scan, students, selectedStudents, lookupStatus } = card;
  if (students.length === 0 && lookupStatus === 'done')
    return <Notice tone="muted" message={t('gate.card.collectsNoOne')} />;

  return (
    <>
      <SectionLabel>{t('gate.card.mayCollect')}</SectionLabel>
      {students.map((cardStudent) => {
        const { id, name, photoUrl } = cardStudent.student;
        // A pickup code's card already names its authorization, under the photo.
        const authorization = scan.subject.type === 'user' ? cardStudent.authorization : null;
        return (
          <CheckboxRow
            key={id}
            leading={<Photo name={name} url={photoUrl} />}
            title={name}
            subtitle={joinDetails(
              getStudentDetails(cardStudent),
              authorization && t(`gate.authorizationKinds.${authorization.kind}`),
            )}
            isChecked={selectedStudents.includes(cardStudent)}
            onChange={() => card.toggleStudent(id)}
          >
            {authorization && (
              <View style={layout.wrap}>
                <WarningChip label={t('gate.card.otherFamily')} />
              </View>
            )}
          </CheckboxRow>
        );
      })}
      {lookupStatus === 'pending' && <Skeleton rowCount={1} />}
      {lookupStatus === 'failed' && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('gate.card.lookupFailed')} />
      )}
    </>
  );
}
