import type { Relationship } from '@/domain/account/user';
import { getWords, normalizeName } from './name-matching';

/** The contacts that the file describes with the same words. An admin decides per category who may collect. */
export interface ContactCategory {
  key: string;
  /** As the file spells it. Empty when the file states no relationship. */
  label: string;
  isAllowed: boolean;
}

// Patterns match the whole text, so "Mother's friend" and "Guardian ad litem" are not parents.
const RELATIONSHIP_PATTERNS: readonly (readonly [Relationship, RegExp])[] = [
  ['mother', /^(mother|mom|mum|madre|mama)$/],
  ['father', /^(father|dad|padre|papa)$/],
  ['guardian', /^((mother|father|parents?|guardian|madre|padres?|tutora?|acudiente|apoderad[oa])( |$))+$/],
  ['grandmother', /^(grandmother|grandma|abuela)$/],
  ['grandfather', /^(grandfather|grandpa|abuelo)$/],
  ['aunt', /^(aunt|tia)$/],
  ['uncle', /^(uncle|tio)$/],
  ['sibling', /^(sibling|brother|sister|herman[oa])$/],
];
const QUALIFIER_PATTERN =
  /^(legal|biological|biologic[oa]|adoptiv[eoa]|foster|primary|principal|secondary|secundario|or|o|a|de|familia|\d)$/;
const PRIMARY_PATTERN = /^(contacto )?(primary|principal|primari[oa])( (contact|parent|guardian|tutora?))*$/;
const NON_PICKUP_TYPE_PATTERN = /emergenc|doctor|physician|medic|non ?custodial|restri/;

export function parseRelationship(text: string): Relationship {
  const words = getWords(text).filter((word) => !QUALIFIER_PATTERN.test(word));
  return RELATIONSHIP_PATTERNS.find(([, pattern]) => pattern.test(words.join(' ')))?.[0] ?? 'other';
}

export function isParentOrGuardian({ relationship }: { relationship: Relationship }): boolean {
  return relationship === 'mother' || relationship === 'father' || relationship === 'guardian';
}

export function isPrimaryType(typeText: string): boolean {
  return PRIMARY_PATTERN.test(normalizeName(typeText));
}

/** A parent whom `typeText` lists as an emergency contact has a category of their own, which is off by default. */
export function createContactCategory(
  relationshipText: string,
  typeText: string,
  overrides: ReadonlyMap<string, boolean>,
): ContactCategory {
  const isParent = isParentOrGuardian({ relationship: parseRelationship(relationshipText || typeText) });
  const isGuardianType = isParentOrGuardian({ relationship: parseRelationship(typeText) });
  const isAllowedByDefault =
    !NON_PICKUP_TYPE_PATTERN.test(normalizeName(typeText)) &&
    (isParent || isGuardianType || (relationshipText === '' && isPrimaryType(typeText)));
  const isDecidedByType = relationshipText !== '' && isAllowedByDefault !== isParent;
  const text = isDecidedByType ? `${relationshipText} (${typeText})` : relationshipText || typeText;

  const key = normalizeName(text);
  return {
    key,
    label: text.charAt(0).toUpperCase() + text.slice(1),
    isAllowed: overrides.get(key) ?? isAllowedByDefault,
  };
}
