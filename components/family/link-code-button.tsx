import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/contexts/account-context';
import { formatCode } from '@/domain/codes/code';
import type { CommandOutput } from '@/domain/commands/command-table';
import type { Student } from '@/domain/school/student';
import { useCommand } from '@/hooks/data/use-command';
import { SecretCodeCard } from './secret-code-card';

function LinkCodeSheet({ student, onClose }: { student: Student; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { school } = useAccount();
  const { runCommand, isPending, refusal } = useCommand('issueLinkCode');
  const [linkCode, setLinkCode] = useState<CommandOutput<'issueLinkCode'> | null>(null);
  const { name } = student;

  async function issueCode(): Promise<void> {
    const result = await runCommand({ studentId: student.id });
    if (result.isAccepted) setLinkCode({ ...result.output, code: formatCode(result.output.code) });
  }

  const footer = linkCode ? (
    <Button variant="secondary" label={t('common.done')} onPress={onClose} />
  ) : (
    <Button label={t('family.linkCode.create')} isLoading={isPending} onPress={issueCode} />
  );

  return (
    <Sheet title={t('family.linkCode.label')} onClose={onClose} hasUnsavedInput={linkCode !== null} footer={footer}>
      <Text color="secondary">{t('family.linkCode.explanation', { name })}</Text>
      {linkCode && (
        <SecretCodeCard
          {...linkCode}
          label={name}
          message={t('family.linkCode.message', { name, school: school.name, code: linkCode.code })}
        />
      )}
      <Notice tone="warning" message={t(linkCode ? 'family.linkCode.shownOnce' : 'family.linkCode.replaces')} />
      <RefusalNotice refusal={refusal} />
    </Sheet>
  );
}

/** For admins. Renders nothing for a student who has a family or is withdrawn. */
export function LinkCodeButton({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (student.familyId !== null || student.status !== 'enrolled') return null;

  return (
    <>
      <Button
        variant="secondary"
        icon="link-outline"
        label={t('family.linkCode.issue')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LinkCodeSheet student={student} onClose={() => setIsOpen(false)} />}
    </>
  );
}
