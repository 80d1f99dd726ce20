import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TutorialForm } from '@/components/help/tutorial-form';
import { RecordLoader } from '@/components/school-life/record-loader';
import { tutorialsCollection } from '@/domain/help/tutorial';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditTutorialScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordLoader title={t('help.edit')} record={useParamDocument(tutorialsCollection)}>
      {(tutorial) => <TutorialForm tutorial={tutorial} />}
    </RecordLoader>
  );
}
