import { isParentOrGuardian } from './contact-category';
import { findConnectedComponents } from './grouping';
import { getWords, normalizeName } from './name-matching';
import {
  getFamilyKeys,
  getIdentityKeys,
  isContactDenied,
  type PlannedContact,
  type PlannedFamily,
  type PlannedStudent,
} from './planned-family';
import type { OmittedContact, RosterContact, RosterEntry } from './roster-entry';

/** A contact who may collect only because of a "may pick up: yes" cell, such as a driver, is never the fallback. */
function chooseMaster(contacts: readonly RosterContact[]): RosterContact | undefined {
  const candidates = contacts.filter(({ access }) => access === 'allowed');
  return (
    candidates.find(({ isPrimary }) => isPrimary) ??
    candidates.find(isParentOrGuardian) ??
    candidates.find(({ category }) => category.isAllowed)
  );
}

/** Students are siblings only through a family id or the same master. */
export function groupSiblings(entries: readonly RosterEntry[]): RosterEntry[][] {
  return findConnectedComponents(entries, (entry) => {
    const master = chooseMaster(entry.contacts);
    return [...getFamilyKeys(entry), ...(master ? getIdentityKeys(master) : [])];
  });
}

function createPlannedContact({ externalId, name, relationship, email, phone }: RosterContact): PlannedContact {
  return { externalId, name, relationship, email, phone };
}

function createPlannedStudent({
  rowNumber,
  externalId,
  name,
  groupName,
  familyExternalId,
  contacts,
}: RosterEntry): PlannedStudent {
  const deniedContacts = contacts.filter(({ access }) => access === 'denied').map(createPlannedContact);
  return { rowNumber, externalId, name, groupName, familyExternalId, deniedContacts };
}

/** Inside one family, a name and a relationship identify a contact who has no id. */
function getKeysWithinFamily(contact: RosterContact): string[] {
  const nameKeys = contact.externalId === null ? [`name:${normalizeName(contact.name)}:${contact.relationship}`] : [];
  return [...getIdentityKeys(contact), ...nameKeys];
}

/** Half-siblings share a master, but the other parent of one must not collect the other. A family id covers both. */
function isListedForEverySibling(listings: readonly RosterContact[], siblings: readonly RosterEntry[]): boolean {
  const listedSiblings = siblings.filter(({ contacts }) => contacts.some((contact) => listings.includes(contact)));
  const listedFamilyKeys = listedSiblings.flatMap(getFamilyKeys);
  return siblings.every(
    (sibling) =>
      listedSiblings.includes(sibling) || getFamilyKeys(sibling).some((key) => listedFamilyKeys.includes(key)),
  );
}

function getFamilyName([student]: readonly RosterEntry[]): string {
  if (!student) return '';
  const words = student.name.split(' ');
  const contactSurnames = student.contacts.flatMap(({ name }) => getWords(name).slice(1));
  const surnameIndex = words.findIndex((word, index) => index > 0 && contactSurnames.includes(normalizeName(word)));
  // With no shared surname the index is -1, which selects the last word.
  return student.surname || words.slice(surnameIndex).join(' ');
}

export function planFamily(siblings: readonly RosterEntry[]): {
  family: PlannedFamily;
  omittedContacts: OmittedContact[];
} {
  const students = siblings.map(createPlannedStudent);
  const contacts = siblings.flatMap((sibling) => sibling.contacts);
  const omittedContacts: OmittedContact[] = [];
  const relatives: RosterContact[] = [];

  function omitContact({ rowNumber, name }: RosterContact, cause: OmittedContact['cause']): void {
    omittedContacts.push({ rowNumber, name, cause });
  }

  for (const listings of findConnectedComponents(contacts, getKeysWithinFamily)) {
    const allowedListings = listings.filter(({ access }) => access === 'allowed');
    const contact = allowedListings[0] ?? listings[0];
    if (!contact) continue;

    if (listings.some((listing) => isContactDenied(listing, students))) omitContact(contact, 'denied');
    else if (contact.access !== 'allowed') omitContact(contact, contact.access);
    else if (!isListedForEverySibling(allowedListings, siblings)) omitContact(contact, 'notListedForSibling');
    else {
      relatives.push({
        ...contact,
        isPrimary: allowedListings.some(({ isPrimary }) => isPrimary),
        email: listings.find(({ email }) => email !== null)?.email ?? null,
        phone: listings.find(({ phone }) => phone !== '')?.phone ?? '',
      });
    }
  }

  const master = chooseMaster(relatives);
  if (!master) relatives.forEach((relative) => omitContact(relative, 'noMaster'));
  const members = master ? [master, ...relatives.filter((relative) => relative !== master)] : [];
  return {
    family: { name: getFamilyName(siblings), students, relatives: members.map(createPlannedContact) },
    omittedContacts,
  };
}
