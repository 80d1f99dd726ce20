import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrigadeForm } from '@/components/brigades/brigade-form';
import { RecordLoader } from '@/components/school-life/record-loader';
import { brigadesCollection } from '@/domain/brigades/brigade';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditBrigadeScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('brigades.edit')} record={useParamDocument(brigadesCollection)}>
      {(brigade) => <BrigadeForm brigade={brigade} initialWeek={brigade.week} />}
    </RecordLoader>
  );
}
