import { getWords } from './name-matching';

// Each pattern matches a header without separators, accents, digits, stop words and subject.
const ATTRIBUTE_PATTERNS = [
  ['sourcedId', /^sourcedid$/],
  ['agentIds', /^agent(s|sourcedids?)$/],
  ['role', /^role?$/],
  ['enabledUser', /^enableduser$/],
  ['id', /^((sis|local|unique)?id(number)?|matricula|clave|codigo|(numero|num|no)control)$/],
  ['number', /^(number|numero|num|no)$/],
  ['familyId', /^((family|household)(id|code|key|number|no)|(id|clave|codigo|numero|num|no)familiar?)$/],
  ['name', /^(|name|fullname|nombre|nombrecompleto|nombres?apellidos?)$/],
  ['firstName', /^((legal)?first(name)?|givenname|forename|nombres|primernombre)$/],
  ['lastName', /^((legal)?last(name)?|familyname|surname|apellidos?|apellidopaterno|primerapellido)$/],
  ['secondLastName', /^(apellidomaterno|segundoapellido|secondlastname)$/],
  ['group', /^((group|class|homeroom|section)(name)?|classroom|grupo|gradogrupo|salon|clase|seccion)$/],
  ['grade', /^(grades?|gradelevel|grado|curso)$/],
  ['status', /^((enrollment)?status|estatus|active|activo)$/],
  ['relationship', /^(relation(ship)?(type)?|parentesco|relacion|vinculo)$/],
  ['type', /^(type|tipo)$/],
  ['isPrimary', /^((is|es)?(primary|principal)|priority|prioridad)$/],
  ['phoneType', /^(phonetype|tipotelefono)$/],
  ['email', /^(home|work|personal)?(e?mail(address)?|correo(electronico)?)$/],
  [
    'phone',
    /^(home|work|day|cell|mobile)?((tele)?phone|cell|mobile|sms|tel|telefono|celular|movil)(number|no|celular|movil|casa)?$/,
  ],
  [
    'mustNotPickUp',
    /^(no(?!mbre|tes?|tas|tif)|donot|cannot|cant|maynot|mustnot|unauthorized).*(pickup|collect|release|recoger)|(pickup|recoger)(restrict|denied|prohib|notallowed|notauthori)|(restric|prohib).*(pickup|recoger)/,
  ],
  [
    'mayPickUp',
    /^(can|may|is|ok|allow|approved|authori|permi|puede|autoriza).*(pickup|collect|release|recoger|retirar)/,
  ],
  ['mayPickUp', /^(has|school)?(pickup|recoger?)(ok|allowed|authori\w*|permi\w*|rights|flag|yn|yesno|sino)?$/],
  ['otherPickup', /pickup|collect|recog/],
] as const;

export type HeaderAttribute = (typeof ATTRIBUTE_PATTERNS)[number][0];

const STOP_WORDS = new Set('of the to for and or de del el la al con para y o a'.split(' '));
const STUDENT_PATTERN = /students?|childs?|pupils?|alumn[oa]|estudiante/;
const CONTACT_PATTERN = /contacto?/;
// Also consumes a possessive "s", unless that letter starts the attribute.
const ROLE_PATTERN =
  /((?:step|grand)?(?:mother|father|parent(?!esco))|guardian|emergenc(?:y|ia)|doctor|physician|medico|padrefamilia|madre|padre|mama|papa|tutora?|acudiente|apoderad[oa]|abuel[oa])(?:s(?!tatus|urname|isid|ms|econd))?/g;
const RANK_PATTERN = /primary|principal|secondary|secundario/;

export interface ParsedHeader {
  attribute: HeaderAttribute;
  /** Null when the header does not say whom it describes, such as "Phone". */
  subject: 'student' | 'contact' | null;
  /** "mother" in "Mother's phone". */
  role: string;
  /** "2" in "Contact 2 phone". */
  ordinal: string;
}

function findAttribute(text: string): HeaderAttribute | undefined {
  return ATTRIBUTE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Recognizes an English or Spanish header in any letter case, with any separators between its words. */
export function parseHeader(header: string): ParsedHeader | null {
  const text = getWords(header.replace('#', ' number '))
    .filter((word) => !STOP_WORDS.has(word))
    .join('')
    .replace(/number(?=\d)/, '');
  const roles = Array.from(text.matchAll(ROLE_PATTERN), ([, role]) => (role === 'padrefamilia' ? 'tutor' : role));
  const isContact = roles.length > 0 || CONTACT_PATTERN.test(text);
  const isStudent = STUDENT_PATTERN.test(text);
  const remainder = text
    .replace(ROLE_PATTERN, '')
    .replace(CONTACT_PATTERN, '')
    .replace(STUDENT_PATTERN, '')
    .replace(/\d/g, '');
  if (remainder === '' && !isContact && !isStudent) return null;

  // "Primary contact" alone is a flag. In "Primary contact phone", the rank is part of the subject.
  const rank = findAttribute(remainder) ? '' : (RANK_PATTERN.exec(remainder)?.[0] ?? '');
  const attribute = findAttribute(remainder.replace(rank, ''));
  if (!attribute) return null;

  const ordinal = /\d+/.exec(text)?.[0] ?? '';
  if (isContact) return { attribute, subject: 'contact', role: [rank, ...roles].join(' ').trim(), ordinal };
  return { attribute, subject: isStudent ? 'student' : null, role: '', ordinal };
}
