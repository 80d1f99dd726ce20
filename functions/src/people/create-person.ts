import { createRefusal } from '@/domain/commands/result';
import { familiesCollection, MAX_FAMILY_MEMBER_COUNT } from '@/domain/family/family';
import { getValidUntil } from '@/domain/people/access-period';
import { createUser } from '@/functions/src/account/create-user';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyMaster } from '@/functions/src/notifications/notify';
import { createRelativeAddedText } from './messages';
import { checkEmailUnused } from './person-records';

export const createPerson: CommandHandler<'createPerson'> = async (context, input) => {
  const { store, school, now } = context;
  const { role, name, phone, email, language } = input;
  const isRelative = role === 'relative';
  const family = isRelative ? await store.get(familiesCollection, input.familyId) : null;
  if (isRelative && !family) return createRefusal('notFound');
  if (family && family.memberIds.length >= MAX_FAMILY_MEMBER_COUNT)
    return createRefusal('familyHasMaxMembers', { limit: MAX_FAMILY_MEMBER_COUNT });
  const validUntil = getValidUntil(input, school.timeZone);
  if (validUntil !== null && validUntil <= now) return createRefusal('accessEndInPast');
  const emailRefusal = await checkEmailUnused(store, email);
  if (emailRefusal) return emailRefusal;

  const user = await createUser(context, {
    role,
    name,
    phone,
    language,
    validUntil,
    email: email || null,
    ...(family && { familyId: family.id, relationship: input.relationship }),
  });
  if (family) {
    store.set(familiesCollection, { ...family, memberIds: [...family.memberIds, user.id] });
    await notifyMaster(context, family.id, {
      subject: { type: 'family', id: family.id },
      text: createRelativeAddedText(name),
    });
  }
  return acceptCommand({ userId: user.id }, { userId: user.id });
};
