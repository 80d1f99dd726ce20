import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { NoMatches } from '@/components/ui/no-matches';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { listNamedSubjects, type NamedSubject } from '@/domain/gate/identify-subject';
import type { Subject } from '@/domain/gate/subject';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { useSubjectDetails } from '@/hooks/gate/use-subject-details';
import { useSearch } from '@/hooks/ui/use-search';
import { PersonIdentity } from './card/person-identity';

interface FindByNameSheetProps {
  /** Called after staff have compared the photograph. */
  onConfirm(subject: Subject): void;
  onClose(): void;
}

function getName({ name }: NamedSubject): string {
  return name;
}

function PeopleSearch({ onSelect }: { onSelect(person: NamedSubject): void }): ReactNode {
  const { t } = useTranslation();
  const users = useGateCollection('users');
  const students = useGateCollection('students');
  const visits = useGateCollection('visits');
  const boardingPasses = useGateCollection('boardingPasses');
  const getSubjectDetails = useSubjectDetails();
  const [query, setQuery] = useState('');
  const people = useMemo(
    () => listNamedSubjects({ users, students, visits, boardingPasses }),
    [users, students, visits, boardingPasses],
  );
  const matches = useSearch(people, getName, query);

  return (
    <>
      <SearchField label={t('gate.findByName.search')} value={query} onChange={setQuery} />
      <List
        items={matches}
        getKey={({ id, subject }) => `${subject.type}:${id}`}
        renderItem={(person) => (
          <Row
            leading={<Photo name={person.name} url={person.photoUrl} />}
            title={person.name}
            subtitle={getSubjectDetails(person.subject)}
            onPress={() => onSelect(person)}
          />
        )}
        emptyState={<NoMatches />}
      />
    </>
  );
}

function PhotoCheckSheet({ person, onConfirm, onClose }: FindByNameSheetProps & { person: NamedSubject }): ReactNode {
  const { t } = useTranslation();
  const getSubjectDetails = useSubjectDetails();
  const { name, photoUrl, subject } = person;
  const footer = (
    <>
      <Button
        icon="checkmark"
        label={t(photoUrl ? 'gate.findByName.photoMatches' : 'gate.findByName.idChecked')}
        onPress={() => onConfirm(subject)}
      />
      <Button variant="secondary" label={t('gate.findByName.someoneElse')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('gate.card.checkPhoto')} footer={footer} onClose={onClose}>
      <PersonIdentity name={name} photoUrl={photoUrl} details={getSubjectDetails(subject)} />
      {photoUrl !== null && (
        <Text variant="caption" color="muted" isCentered>
          {t('gate.findByName.compare')}
        </Text>
      )}
    </Sheet>
  );
}

/** Identifies a person who has no credential with them. */
export function FindByNameSheet({ onConfirm, onClose }: FindByNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const [person, setPerson] = useState<NamedSubject | null>(null);

  function selectPerson(selectedPerson: NamedSubject): void {
    Keyboard.dismiss();
    setPerson(selectedPerson);
  }

  return (
    <>
      <Sheet title={t('gate.findByName.title')} isScrollable={false} onClose={onClose}>
        <LoadableView loadable={directoryStatus}>{() => <PeopleSearch onSelect={selectPerson} />}</LoadableView>
      </Sheet>
      {person && <PhotoCheckSheet person={person} onConfirm={onConfirm} onClose={() => setPerson(null)} />}
    </>
  );
}
