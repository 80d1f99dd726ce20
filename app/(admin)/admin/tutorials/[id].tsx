import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TutorialForm } from '@/components/help/tutorial-form';
import { RecordScreen } from '@/components/school/record-screen';
import { tutorialsCollection } from '@/domain/help/tutorial';
import { useParamDocument } from '@/hooks/school-life/use-id-param';

export default function EditTutorialScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <RecordScreen title={t('help.edit')} loadable={useParamDocument(tutorialsCollection)}>
      {(tutorial) => <TutorialForm tutorial={tutorial} />}
    </RecordScreen>
  );
}
