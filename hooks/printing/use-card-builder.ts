import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { useAppStores } from '@/contexts/stores-context';
import { createRefusal, type Result } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import { useGateCollection } from '@/hooks/gate/use-gate-records';
import { renderStudentCards, type StudentCard } from '@/utils/printing/student-cards';
import type { DocumentBuilder } from './use-print-job';

export function useCardBuilder(students: readonly Student[]): DocumentBuilder {
  const { i18n } = useTranslation();
  const { api, files } = useServices();
  const { mediaCache } = useAppStores();
  const { school } = useAccount();
  const groups = useGateCollection('groups');

  // The print view on iOS cannot load a local file, so each photo is embedded.
  async function loadPhoto(photoUrl: string | null): Promise<Result<Uint8Array | null>> {
    if (photoUrl === null) return { isAccepted: true, output: null };
    const uri = await mediaCache.loadUri(photoUrl);
    return uri.isAccepted ? { isAccepted: true, output: await files.readBytes(uri.output) } : uri;
  }

  return async (onProgress) => {
    const result = await api.runCommand('issueStudentCards', { studentIds: students.map(({ id }) => id) });
    if (!result.isAccepted) return result;
    const { qrTokenByStudentId, validTo } = result.output;

    const cards: StudentCard[] = [];
    for (const { id, name, groupId, photoUrl } of students) {
      const qrToken = qrTokenByStudentId[id];
      if (!qrToken) continue;
      const photo = await loadPhoto(photoUrl);
      if (!photo.isAccepted) return photo;
      cards.push({ name, groupName: findById(groups, groupId)?.name ?? null, photoBytes: photo.output, qrToken });
      onProgress(cards.length / students.length);
    }
    if (cards.length === 0) return createRefusal('nothingToPrint');
    return { isAccepted: true, output: renderStudentCards(cards, { school, validTo, i18n }) };
  };
}
