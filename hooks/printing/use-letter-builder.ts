import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { useAppStores } from '@/contexts/stores-context';
import type { User } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { splitIntoBatches } from '@/domain/database/batches';
import { LETTER_BATCH_SIZE } from '@/domain/printing/commands';
import { useEnrolledStudents } from '@/hooks/school/use-school-records';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { type RegistrationLetter, renderRegistrationLetters } from '@/utils/printing/registration-letters';
import type { DocumentBuilder } from './use-print-job';

/** The builder replaces the registration code of each of `users` who has not registered. */
export function useLetterBuilder(users: readonly User[]): DocumentBuilder {
  const { i18n } = useTranslation();
  const { api } = useServices();
  const { appConfig } = useAppStores();
  const { school } = useAccount();
  const schoolDay = useSchoolDay();
  const getFamilyStudents = useEnrolledStudents('familyId');

  return async (onProgress) => {
    const letters: RegistrationLetter[] = [];
    for (const batch of splitIntoBatches(users, LETTER_BATCH_SIZE)) {
      const result = await api.runCommand('issueRegistrationLetters', { userIds: batch.map(({ id }) => id) });
      if (!result.isAccepted) return result;

      for (const { id, name, role, language, familyId } of batch) {
        const code = result.output.codeByUserId[id];
        const studentNames = getFamilyStudents(familyId).map((student) => student.name);
        if (code) letters.push({ name, role, language, code, studentNames });
      }
      onProgress(letters.length / users.length);
    }
    if (letters.length === 0) return createRefusal('nothingToPrint');

    const options = { schoolName: school.name, schoolDay, storeUrls: appConfig.getState().appConfig, i18n };
    return { isAccepted: true, output: renderRegistrationLetters(letters, options) };
  };
}
