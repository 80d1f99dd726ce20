import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import {
  type ColumnMapping,
  CONTACT_FIELDS,
  type ContactField,
  type StudentField,
} from '@/domain/roster/column-mapping';
import type { RosterTable } from '@/domain/roster/read-table';
import { joinDetails } from '@/utils/format';
import { ColumnRow, describeColumns } from './column-row';
import { SettingsRow } from './settings-row';

const MAIN_FIELDS = ['id', 'name', 'group'] as const;
const OTHER_FIELDS = {
  contactColumns: ['familyId', 'status'],
  oneRoster: ['role', 'agentIds', 'familyId', 'status'],
} as const;

interface MappingProps {
  table: RosterTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

function ContactRows({ table, mapping, onChange }: MappingProps): ReactNode {
  const { t } = useTranslation();

  function setColumns(contactIndex: number, field: ContactField, indexes: number[]): void {
    const contacts = mapping.contacts.map((contact, index) => {
      if (index !== contactIndex) return contact;
      // The role came from the suggested headers. It would make any other name column a parent.
      const isSamePerson = field !== 'name' || indexes.some((column) => contact.columns.name?.includes(column));
      return { headerRole: isSamePerson ? contact.headerRole : '', columns: { ...contact.columns, [field]: indexes } };
    });
    onChange({ ...mapping, contacts });
  }

  return (
    <>
      {mapping.contacts.map(({ columns }, contactIndex) => (
        <SettingsRow
          key={contactIndex}
          title={t('roster.columns.contact', { number: contactIndex + 1 })}
          subtitle={
            describeColumns(table, columns.name) ||
            describeColumns(table, columns.mayPickUp) ||
            t('roster.columns.unused')
          }
        >
          {CONTACT_FIELDS.map((field) => (
            <ColumnRow
              key={field}
              table={table}
              field={field}
              title={t(`roster.columns.contactFields.${field}`)}
              indexes={columns[field]}
              onChange={(indexes) => setColumns(contactIndex, field, indexes)}
            />
          ))}
        </SettingsRow>
      ))}
      {mapping.layout === 'contactColumns' && (
        <Button
          variant="secondary"
          icon="add"
          label={t('roster.columns.addContact')}
          onPress={() => onChange({ ...mapping, contacts: [...mapping.contacts, { headerRole: '', columns: {} }] })}
        />
      )}
    </>
  );
}

export function MappingRows({ table, mapping, onChange }: MappingProps): ReactNode {
  const { t } = useTranslation();
  const otherFields = OTHER_FIELDS[mapping.layout];

  const listHeaders = (indexes: readonly number[]): string =>
    joinDetails(...indexes.map((index) => table.headers[index])) || t('roster.columns.unused');
  const renderStudentField = (field: StudentField): ReactNode => (
    <ColumnRow
      key={field}
      table={table}
      field={field}
      title={t(`roster.columns.student.${field}`)}
      indexes={mapping.student[field]}
      onChange={(indexes) => onChange({ ...mapping, student: { ...mapping.student, [field]: indexes } })}
    />
  );

  return (
    <>
      {MAIN_FIELDS.map(renderStudentField)}
      <SettingsRow
        title={t('roster.columns.more')}
        subtitle={listHeaders(otherFields.flatMap((field) => mapping.student[field] ?? []))}
      >
        {otherFields.map(renderStudentField)}
      </SettingsRow>
      <SettingsRow
        title={t('roster.columns.contacts')}
        subtitle={listHeaders(mapping.contacts.flatMap(({ columns }) => columns.name ?? []))}
      >
        <ContactRows table={table} mapping={mapping} onChange={onChange} />
      </SettingsRow>
    </>
  );
}
