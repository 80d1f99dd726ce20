import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TakePhotoButton } from '@/components/account/take-photo-button';
import { LetterPrintSheet } from '@/components/printing/print-sheets';
import { ConfirmCommandButton, ConfirmCommandSheet } from '@/components/school/confirm-command';
import { Section } from '@/components/school/profile-layout';
import { SheetRow } from '@/components/school/sheet-row';
import { CallButton } from '@/components/ui/call-button';
import { navigateBack } from '@/components/ui/header';
import { Row } from '@/components/ui/row';
import { useAccount } from '@/contexts/account-context';
import type { User } from '@/domain/account/user';
import { findById } from '@/domain/directory/directory';
import { getLastDay } from '@/domain/people/access-period';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { usePersonStatus } from '@/hooks/people/use-person-status';
import { useFormatters } from '@/hooks/time/use-formatters';
import { FamilyRow } from './family-row';
import { PersonCodeSheet } from './person-code-sheet';
import { RoleSheet } from './role-sheet';
import { TagRow } from './tag-row';

export function PersonDetailsSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const family = findById(useGateCollection('families'), user.familyId);
  const lastDay = getLastDay(user.validUntil, useAccount().school.timeZone);
  return (
    <Section label={t('school.details')}>
      {family ? (
        <FamilyRow family={family} />
      ) : (
        <SheetRow
          icon="id-card-outline"
          title={t(`common.roles.${user.role}`)}
          subtitle={lastDay ? t('people.lastDayIs', { date: formatDay(lastDay) }) : t('people.changeRole')}
        >
          {(closeSheet) => <RoleSheet user={user} onClose={closeSheet} />}
        </SheetRow>
      )}
      <Row
        icon="call-outline"
        title={t('people.phone')}
        subtitle={user.phone || t('school.notSet')}
        actions={<CallButton name={user.name} phone={user.phone} />}
      />
      <Row icon="mail-outline" title={t('people.email')} subtitle={user.email ?? t('school.notSet')} />
    </Section>
  );
}

export function PersonCredentialSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const isRegistered = user.registeredAt !== null;
  const reissueText = t('people.reissue', { name: user.name, returnObjects: true });
  return (
    <Section label={t('people.credential')}>
      <TagRow subjectType="user" subject={user} />
      <SheetRow
        icon="key-outline"
        title={t('people.code.title')}
        subtitle={t(isRegistered ? 'people.code.recoveryHint' : 'people.code.registrationHint')}
      >
        {(closeSheet) => <PersonCodeSheet user={user} onClose={closeSheet} />}
      </SheetRow>
      {!isRegistered && (
        <SheetRow icon="print-outline" title={t('people.printLetter')} subtitle={t('people.printLetterHint')}>
          {(closeSheet) => <LetterPrintSheet users={[user]} onClose={closeSheet} />}
        </SheetRow>
      )}
      <SheetRow icon="refresh-outline" title={reissueText.action} subtitle={t('people.reissueHint')}>
        {(closeSheet) => (
          <ConfirmCommandSheet
            command="reissueCredential"
            input={{ userId: user.id }}
            text={reissueText}
            onClose={closeSheet}
          />
        )}
      </SheetRow>
      <TakePhotoButton subjectType="user" subject={user} />
    </Section>
  );
}

export function PersonAccessSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { status } = usePersonStatus(user);
  const input = { userId: user.id };
  const textOptions = { name: user.name, returnObjects: true } as const;
  return (
    <Section label={t('people.access')}>
      {user.status === 'active' && (
        <ConfirmCommandButton
          icon="pause-circle-outline"
          command="suspendPerson"
          input={input}
          text={t('people.suspend', textOptions)}
        />
      )}
      {status === 'suspended' && (
        <ConfirmCommandButton
          variant="secondary"
          icon="play-circle-outline"
          command="reactivatePerson"
          input={input}
          text={t('people.reactivate', textOptions)}
        />
      )}
      <ConfirmCommandButton
        icon="trash-outline"
        command="removePerson"
        input={input}
        text={t('people.remove', textOptions)}
        onAccepted={navigateBack}
      />
    </Section>
  );
}
