import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrigadeForm } from '@/components/brigades/brigade-form';
import { RecordScreen } from '@/components/school/record-screen';
import { brigadesCollection } from '@/domain/brigades/brigade';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditBrigadeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('brigades.edit')} loadable={useParamDocument(brigadesCollection)}>
      {(brigade) => <BrigadeForm brigade={brigade} initialWeek={brigade.week} />}
    </RecordScreen>
  );
}
