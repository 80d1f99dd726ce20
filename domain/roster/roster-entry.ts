import type { ContactCategory } from './contact-category';
import type { PlannedContact } from './planned-family';

export interface RowError {
  rowNumber: number;
  cause:
    | 'extraCells'
    | 'missingStudentId'
    | 'missingStudentName'
    | 'missingContactName'
    | 'valueTooLong'
    | 'roundedId'
    | 'invalidEmail'
    | 'invalidPhone'
    | 'invalidPickupAnswer'
    | 'unknownRole'
    | 'studentIdConflict'
    | 'contactIdConflict'
    | 'valueConflict'
    | 'familyTooLarge';
  /** The cell that caused the error. */
  value?: string;
  otherRowNumber?: number;
}

/** A contact whom the import leaves out on purpose. */
export interface OmittedContact {
  rowNumber: number;
  name: string;
  cause: 'categoryNotAllowed' | 'denied' | 'inactive' | 'noStudent' | 'notInFile' | 'notListedForSibling' | 'noMaster';
}

export interface RosterContact extends PlannedContact {
  rowNumber: number;
  category: ContactCategory;
  isPrimary: boolean;
  access: 'allowed' | 'categoryNotAllowed' | 'denied' | 'inactive';
  errors: RowError[];
  /** An invalid e-mail or phone. The contact is imported without it. */
  warnings: RowError[];
}

/** A student as one row states them, or as all of their rows do after merging. Any error leaves the student out. */
export interface RosterEntry {
  rowNumber: number;
  /** Empty when the row has none. */
  externalId: string;
  name: string;
  /** Empty when the name is in one column. */
  surname: string;
  groupName: string | null;
  familyExternalId: string | null;
  contacts: RosterContact[];
  errors: RowError[];
}

export interface RosterEntries {
  entries: RosterEntry[];
  omittedContacts: OmittedContact[];
}
