import type { Relationship } from '@/domain/account/user';
import { createRandom, type Random } from './random';

export interface FamilyPlan {
  surname: string;
  /** The first is the master. */
  adults: { id: string; name: string; relationship: Relationship }[];
  students: { id: string; name: string; groupName: string; hasLongHair: boolean }[];
}

export const GROUP_NAMES = [1, 2, 3, 4, 5, 6].flatMap((grade) => [`${grade} A`, `${grade} B`]);

/** The families that tests and the README refer to. The seed leaves their students on campus. */
export const NAMED_FAMILIES: FamilyPlan[] = [
  {
    surname: 'Ruiz',
    adults: [
      { id: 'elena', name: 'Elena Ruiz', relationship: 'mother' },
      { id: 'daniel', name: 'Daniel Ruiz', relationship: 'father' },
      { id: 'rosa', name: 'Rosa Medina', relationship: 'grandmother' },
    ],
    students: [
      { id: 'sofia', name: 'Sofía Ruiz', groupName: '4 B', hasLongHair: true },
      { id: 'mateo', name: 'Mateo Ruiz', groupName: '3 A', hasLongHair: false },
    ],
  },
  {
    surname: 'Kim',
    adults: [{ id: 'hana', name: 'Hana Kim', relationship: 'mother' }],
    students: [{ id: 'noah', name: 'Noah Kim', groupName: '3 B', hasLongHair: false }],
  },
  {
    surname: 'Patel',
    adults: [{ id: 'priya', name: 'Priya Patel', relationship: 'mother' }],
    students: [{ id: 'arjun', name: 'Arjun Patel', groupName: '6 A', hasLongHair: false }],
  },
  {
    surname: 'Novak',
    adults: [{ id: 'petra', name: 'Petra Novak', relationship: 'mother' }],
    students: [{ id: 'liam', name: 'Liam Novak', groupName: '1 A', hasLongHair: false }],
  },
];

const SURNAMES =
  `Abara Acosta Adler Alvarez Baptiste Barros Becker Bianchi Brennan Calderón Campbell Castillo Chen Cohen Costa Delgado
Diallo Dubois Eriksen Espinoza Farah Fischer Flores Fontaine Gallagher García Gupta Haddad Hansen Herrera Hughes Ibáñez Ito Iyer
Jensen Jiménez Kaplan Keller Khan Kowalski Laurent Lindqvist López Marsh Mendoza Mensah Moreau Murphy Nakamura Navarro Nguyen Núñez
Oliveira Ortega Osei Park Peña Petrov Quinn Rahman Reyes Rossi Salazar Santos Schmidt Silva Singh Tanaka Torres Turner Usman Vargas
Vega Walsh Weber Whitaker Yamada Yilmaz Zamora Zhang`.split(/\s+/);
const FEMALE_NAMES =
  'Amara Isla Mia Lucía Emma Zoe Nora Camila Aisha Clara Inés Maya Olivia Valeria Leah Julia Ana Irene Nadia Carmen'.split(
    ' ',
  );
const MALE_NAMES =
  'Theo Omar Lucas Diego Ethan Samuel Hugo Iván Leo Tomás Felix Jonah Andrés Kenji Oscar Bruno Adam Rafael Simon Víctor'.split(
    ' ',
  );

export const FEMALE_RELATIONSHIPS: Relationship[] = ['mother', 'grandmother', 'aunt'];

const HOUSEHOLDS: Relationship[][] = [
  ['mother', 'father'],
  ['father', 'mother'],
  ['mother'],
  ['mother', 'grandfather'],
  ['father', 'aunt'],
  ['mother', 'father', 'grandmother'],
  ['father'],
];

function generateFamily(random: Random, surname: string, familyIndex: number): FamilyPlan {
  const usedNames = new Set<string>();
  const generateName = (isFemale: boolean): string => {
    const firstName = random.pickItem((isFemale ? FEMALE_NAMES : MALE_NAMES).filter((name) => !usedNames.has(name)));
    usedNames.add(firstName);
    return `${firstName} ${surname}`;
  };
  return {
    surname,
    adults: random.pickItem(HOUSEHOLDS).map((relationship, index) => ({
      id: `adult-${familyIndex}-${index}`,
      name: generateName(FEMALE_RELATIONSHIPS.includes(relationship)),
      relationship,
    })),
    students: Array.from({ length: random.pickItem([1, 1, 1, 1, 1, 1, 2, 2, 3]) }, (_, index) => {
      const hasLongHair = random.getInteger(2) === 0;
      return {
        id: `student-${familyIndex}-${index}`,
        name: generateName(hasLongHair),
        groupName: random.pickItem(GROUP_NAMES),
        hasLongHair,
      };
    }),
  };
}

export function generateFamilies(): FamilyPlan[] {
  const random = createRandom('families');
  return SURNAMES.map((surname, index) => generateFamily(random, surname, index));
}
