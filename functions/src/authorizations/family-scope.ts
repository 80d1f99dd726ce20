import type { Authorization } from '@/domain/authorizations/authorization';
import { canCreateAuthorization } from '@/domain/authorizations/permissions';
import { checkValidity, resolveValidity, type Validity } from '@/domain/authorizations/validity';
import { createRefusal, type Result } from '@/domain/commands/result';
import type { CommandContext } from '@/functions/src/commands/context';
import { loadSelectedStudents } from '@/functions/src/family/family-records';

/** Whom an authorization releases, and when. */
export type AuthorizationScope = Pick<Authorization, 'familyId' | 'studentIds' | 'validFrom' | 'validTo'>;

/** Checks a relative's request against their family and the school's policy. */
export async function resolveFamilyScope(
  { store, school, caller, now }: CommandContext,
  { studentIds, validity }: { studentIds: string[]; validity: Validity },
): Promise<Result<AuthorizationScope>> {
  const { familyId } = caller;
  if (!canCreateAuthorization(caller, school.policy)) return createRefusal('relativeAuthorizationDisabled');
  if (familyId === null || !(await loadSelectedStudents(store, familyId, studentIds)))
    return createRefusal('studentNotInFamily');

  const scope = { familyId, studentIds, ...resolveValidity(validity, school, now) };
  return checkValidity(validity, school, now) ?? { isAccepted: true, output: scope };
}
