import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCodeButton } from '@/components/family/link-code-button';
import { FamilyRow } from '@/components/people/family-row';
import { PersonRow } from '@/components/people/person-row';
import { ConfirmCommandButton, ConfirmCommandSheet } from '@/components/school/confirm-command';
import { Section } from '@/components/school/profile-layout';
import { useFamilyOptions } from '@/components/school/use-record-options';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/select-field';
import { findById } from '@/domain/directory/directory';
import type { Family } from '@/domain/family/family';
import type { Student } from '@/domain/school/student';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { useDirectoryMembers } from '@/hooks/people/use-directory-members';

function MoveSheet({ student, family, onClose }: { student: Student; family: Family; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const activeMembers = useDirectoryMembers(family).filter(({ status }) => status === 'active');
  return (
    <ConfirmCommandSheet
      command="setStudentFamily"
      input={{ studentId: student.id, familyId: family.id }}
      text={t('school.students.move', { name: student.name, family: family.name, returnObjects: true })}
      isDestructive={false}
      onClose={onClose}
    >
      {activeMembers.map((member) => (
        <PersonRow key={member.id} user={member} isPressable={false} />
      ))}
    </ConfirmCommandSheet>
  );
}

export function FamilySection({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const families = useGateCollection('families');
  const otherFamilyOptions = useFamilyOptions().filter(({ value }) => value !== student.familyId);
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenFamilyId, setChosenFamilyId] = useState<string | null>(null);
  const family = findById(families, student.familyId);
  const chosenFamily = findById(families, chosenFamilyId);

  return (
    <Section label={t('school.students.family')}>
      {family ? <FamilyRow family={family} /> : <Notice tone="warning" message={t('school.students.noFamilyNotice')} />}
      {otherFamilyOptions.length > 0 && (
        <Button
          variant="secondary"
          icon="people-outline"
          label={t(family ? 'school.students.changeFamily' : 'school.students.chooseFamily')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {family ? (
        <ConfirmCommandButton
          icon="unlink-outline"
          command="setStudentFamily"
          input={{ studentId: student.id, familyId: null }}
          text={t('school.students.unlink', { name: student.name, returnObjects: true })}
        />
      ) : (
        <Button
          variant="secondary"
          icon="add"
          label={t('school.students.createFamily')}
          onPress={() => router.push(`/admin/families/new?studentId=${student.id}`)}
        />
      )}
      <LinkCodeButton student={student} />
      {isChoosing && (
        <OptionSheet
          title={t('school.students.chooseFamily')}
          options={otherFamilyOptions}
          selectedValues={[]}
          onSelect={setChosenFamilyId}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {chosenFamily && <MoveSheet student={student} family={chosenFamily} onClose={() => setChosenFamilyId(null)} />}
    </Section>
  );
}
