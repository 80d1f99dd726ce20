import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { CallButton } from '@/components/ui/call-button';
import { WarningChip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Notice, RefusalNotice } from '@/components/ui/notice';
import { Photo } from '@/components/ui/photo';
import type { Student } from '@/domain/school/student';
import type { AuthorizedPerson } from '@/domain/student-log/receivers';
import { useCommand } from '@/hooks/data/use-command';
import { useGateRecord } from '@/hooks/gate/use-gate-record';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';

function AuthorizedPersonRow({ person }: { person: AuthorizedPerson }): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline } = useFormatters();
  const holder = useGateRecord((records) => records.users, person.holderUserId);
  const name = holder?.name ?? person.personName;
  return (
    <ChipRow
      leading={<Photo name={name} url={holder ? holder.photoUrl : person.personPhotoUrl} />}
      title={name}
      subtitle={joinDetails(
        t(`gate.authorizationKinds.${person.kind}`),
        t('studentLog.receivers.until', { time: formatDeadline(person.validTo) }),
      )}
      lowerChip={<WarningChip label={t('gate.verdicts.notFamily')} />}
      actions={holder && <CallButton name={name} phone={holder.phone} />}
    />
  );
}

/** Looks up who holds an authorization for `student`. It runs on request, because each lookup is logged. */
export function AuthorizedPeople({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const { runCommand, isPending, refusal } = useCommand('lookUpAuthorizedPeople');
  const [people, setPeople] = useState<AuthorizedPerson[] | null>(null);

  async function lookUpPeople(): Promise<void> {
    const result = await runCommand({ studentId: student.id });
    if (result.isAccepted) setPeople(result.output);
  }

  if (people) {
    return (
      <>
        {people.map((person, index) => (
          <AuthorizedPersonRow key={index} person={person} />
        ))}
        <Notice tone="muted" message={t(`studentLog.receivers.${people.length > 0 ? 'scanFirst' : 'noOthers'}`)} />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="key-outline"
        label={t('studentLog.receivers.lookUp')}
        isLoading={isPending}
        onPress={lookUpPeople}
      />
      <RefusalNotice refusal={refusal} />
    </>
  );
}
