import { createLetterPdf, drawSignature } from '@/dev/seed/sample-files';
import { addMedia, type SeedContext } from '@/dev/seed/seed-context';
import {
  createDocResponse,
  docResponsesCollection,
  documentsCollection,
  type SchoolDocument,
} from '@/domain/documents/document';
import { getDocumentProgress } from '@/domain/documents/document-progress';
import { familiesCollection, type Family } from '@/domain/family/family';
import { indexById } from '@/domain/gate/gate-records';
import { groupsCollection } from '@/domain/school/group';
import { studentsCollection } from '@/domain/school/student';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { computeSha256 } from '@/functions/src/codes/sha256';

const RESPONSE_INTERVAL_MS = 23 * MINUTE_MS;
const TEST_LOGIN_FAMILY_IDS = ['ruiz', 'kim'];

interface DocumentPlan extends Pick<SchoolDocument, 'id' | 'title' | 'requiresSignature'> {
  /** Null addresses every group. */
  groupIds: string[] | null;
  ageInDays: number;
  /** Which of `TEST_LOGIN_FAMILY_IDS` have answered. Two thirds of the other families always have. */
  answeredFamilyIds: string[];
  paragraphs: string[];
}

const DOCUMENT_PLANS: DocumentPlan[] = [
  {
    id: 'museum-trip',
    title: 'Museum trip consent',
    requiresSignature: true,
    groupIds: ['group-4a', 'group-4b'],
    ageInDays: 1,
    answeredFamilyIds: [],
    paragraphs: [
      'The fourth grade visits the Natural History Museum in two weeks. The bus leaves at 8:30 and returns before dismissal.',
      'Students wear their uniform and bring water and a packed lunch. Two teachers go with each group.',
      'By signing, you allow your child to take part and to travel on the school bus.',
    ],
  },
  {
    id: 'dismissal-rules',
    title: 'Dismissal rules',
    requiresSignature: false,
    groupIds: null,
    ageInDays: 4,
    answeredFamilyIds: ['kim'],
    paragraphs: [
      'Have your credential open when you reach the gate, and wait at the island that staff assign to you.',
      'Anyone outside your family needs a temporary authorization with their photo.',
      'By accepting, you agree to share these rules with everyone who collects your child.',
    ],
  },
  {
    id: 'swimming-lessons',
    title: 'Swimming lessons',
    requiresSignature: true,
    groupIds: ['group-3a', 'group-3b'],
    ageInDays: 21,
    answeredFamilyIds: ['ruiz', 'kim'],
    paragraphs: [
      'The third grade swims at the community pool every Wednesday this term, with a certified instructor.',
      'By signing, you confirm that your child may swim and that their medical record is up to date.',
    ],
  },
];

function addResponse(context: SeedContext, document: SchoolDocument, family: Family, confirmedAt: number): void {
  const { id: familyId, masterUserId: userId } = family;
  const mediaName = `signature-${document.id}-${familyId}`;
  const signatureUrl = document.requiresSignature
    ? addMedia(context, mediaName, 'signature', drawSignature(userId), { type: 'family', familyId })
    : null;
  context.set(docResponsesCollection, createDocResponse(document, { familyId, userId, confirmedAt, signatureUrl }));
}

async function addDocument(context: SeedContext, plan: DocumentPlan): Promise<SchoolDocument> {
  const { id, title, requiresSignature, paragraphs } = plan;
  const groupIds = plan.groupIds ?? context.list(groupsCollection).map((group) => group.id);
  const pdf = await createLetterPdf({ sender: context.school.name, title, paragraphs });
  const document = {
    id,
    title,
    groupIds,
    requiresSignature,
    isOpen: true,
    pdfUrl: addMedia(context, id, 'document', pdf, { type: 'groups', groupIds }),
    pdfSha256: computeSha256(pdf.bytes),
    publishedAt: context.now - plan.ageInDays * DAY_MS,
    remindedAt: null,
  };
  context.set(documentsCollection, document);
  return document;
}

/** The Ruiz family has two pending documents and one attended. The Kim family has none pending. */
export async function seedDocuments(context: SeedContext): Promise<void> {
  const directory = {
    students: indexById(context.list(studentsCollection)),
    families: indexById(context.list(familiesCollection)),
  };
  for (const plan of DOCUMENT_PLANS) {
    const document = await addDocument(context, plan);
    const answeringFamilies = getDocumentProgress(document, [], directory).waitingFamilies.filter(({ id }, index) =>
      TEST_LOGIN_FAMILY_IDS.includes(id) ? plan.answeredFamilyIds.includes(id) : index % 3 !== 0,
    );
    answeringFamilies.forEach((family, index) =>
      addResponse(context, document, family, document.publishedAt + (index + 1) * RESPONSE_INTERVAL_MS),
    );
  }
}
