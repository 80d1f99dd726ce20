import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import type { ExitValidation } from '@/domain/exit-validations/exit-validation';
import { studentsCollection } from '@/domain/school/student';
import { useDocument } from '@/hooks/data/use-document';
import { usePendingValidations } from '@/hooks/exit-validations/use-pending-validations';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import { getLoadedData } from '@/utils/loadable';
import { AnswerButtons } from './answer-buttons';
import { ValidationQuestion } from './validation-question';

interface PromptSheetProps {
  validation: ExitValidation;
  onAnswered(): void;
  onClose(): void;
}

function PromptSheet({ validation, onAnswered, onClose }: PromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const student = getLoadedData(useDocument(studentsCollection, validation.studentId));
  if (!student) return null;

  return (
    <Sheet
      title={t('exitValidations.title')}
      onClose={onClose}
      footer={<AnswerButtons validation={validation} student={student} onAnswered={onAnswered} />}
    >
      <ValidationQuestion validation={validation} student={student} />
    </Sheet>
  );
}

/** Opens over any screen while a student waits for the master's answer. A dismissed request returns on app resume. */
export function PendingExitValidationPrompt(): ReactNode {
  const pathname = usePathname();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const validation = usePendingValidations().find(
    ({ id }) => !dismissedIds.includes(id) && pathname !== `/exit-validations/${id}`,
  );
  const [answeredId, setAnsweredId] = useState('');

  useAppResume(() => setDismissedIds([]));
  // The prompt also opens while the app is locked or in the background, so only an answer marks it as read.
  useMarkSubjectRead('exitValidation', answeredId);
  if (!validation) return null;

  return (
    <PromptSheet
      key={validation.id}
      validation={validation}
      onAnswered={() => setAnsweredId(validation.id)}
      onClose={() => setDismissedIds([...dismissedIds, validation.id])}
    />
  );
}
