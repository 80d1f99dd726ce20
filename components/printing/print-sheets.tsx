import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { User } from '@/domain/account/user';
import type { Student } from '@/domain/school/student';
import { useCardBuilder } from '@/hooks/printing/use-card-builder';
import { useLetterBuilder } from '@/hooks/printing/use-letter-builder';
import { type DocumentBuilder, usePrintJob } from '@/hooks/printing/use-print-job';

export type PrintKind = 'letters' | 'cards';

interface PrintSheetProps {
  kind: PrintKind;
  count: number;
  buildDocument: DocumentBuilder;
  /** Shown until the document is built. */
  warning?: string;
  onClose(): void;
}

function PrintSheet({ kind, count, buildDocument, warning, onClose }: PrintSheetProps): ReactNode {
  const { t } = useTranslation();
  const { printDocument, progress, isBuilt, refusal } = usePrintJob(buildDocument);
  const isRunning = progress !== null;

  const footer = (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        variant={isBuilt ? 'secondary' : 'primary'}
        icon="print-outline"
        label={isBuilt ? t('printing.printAgain') : t(`printing.${kind}.confirm`, { count })}
        isLoading={isRunning}
        onPress={printDocument}
      />
      <Button
        variant={isBuilt ? 'primary' : 'secondary'}
        label={t(isBuilt ? 'common.done' : 'common.notNow')}
        isDisabled={isRunning}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet
      title={t(`printing.${kind}.print`, { count })}
      hasUnsavedInput={isBuilt || isRunning}
      footer={footer}
      onClose={onClose}
    >
      <Text color="secondary">{t(`printing.${kind}.explanation`)}</Text>
      {isBuilt && <Notice tone="success" message={t(`printing.${kind}.ready`)} />}
      {!isBuilt && warning !== undefined && <Notice tone="warning" message={warning} />}
      {!isBuilt && isRunning && <ProgressBar label={t('printing.preparing')} fraction={progress} />}
    </Sheet>
  );
}

export function LetterPrintSheet({ users, onClose }: { users: readonly User[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PrintSheet
      kind="letters"
      count={users.length}
      warning={t('printing.letters.warning', { count: users.length })}
      buildDocument={useLetterBuilder(users)}
      onClose={onClose}
    />
  );
}

export function CardPrintSheet({ students, onClose }: { students: readonly Student[]; onClose(): void }): ReactNode {
  return <PrintSheet kind="cards" count={students.length} buildDocument={useCardBuilder(students)} onClose={onClose} />;
}
