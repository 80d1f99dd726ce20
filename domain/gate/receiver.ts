import { z } from 'zod';
import { relationshipSchema, type User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { idSchema } from '@/domain/database/fields';
import type { ExitValidation } from '@/domain/exit-validations/exit-validation';
import { mediaUrlSchema } from '@/domain/media/media';
import type { BoardingPass } from '@/domain/transport/boarding-pass';

/** To whom a student is released, with the records that the release rule reads. */
export type Receiver =
  | { type: 'relative'; user: User }
  | { type: 'authorization'; authorization: Authorization; holder: User | null }
  | { type: 'alone'; exitValidation: ExitValidation | null }
  | { type: 'route'; routeId: string; routeName: string; boardingPass: BoardingPass | null };

/** The stored form of a receiver: its ids, and the name and photo that screens show. */
export const receiverRefSchema = z.object({
  type: z.enum(['relative', 'authorization', 'alone', 'route']),
  userId: idSchema.nullable(),
  authorizationId: idSchema.nullable(),
  routeId: idSchema.nullable(),
  /** Empty for `alone`. */
  name: z.string(),
  photoUrl: mediaUrlSchema.nullable(),
  relationship: relationshipSchema.nullable(),
});
export type ReceiverRef = z.infer<typeof receiverRefSchema>;

export function createReceiverRef(receiver: Receiver): ReceiverRef {
  const emptyRef = {
    type: receiver.type,
    userId: null,
    authorizationId: null,
    routeId: null,
    name: '',
    photoUrl: null,
    relationship: null,
  };
  switch (receiver.type) {
    case 'relative': {
      const { id, name, photoUrl, relationship } = receiver.user;
      return { ...emptyRef, userId: id, name, photoUrl, relationship };
    }
    case 'authorization': {
      const { authorization, holder } = receiver;
      return {
        ...emptyRef,
        authorizationId: authorization.id,
        userId: authorization.holderUserId,
        name: holder?.name ?? authorization.personName,
        photoUrl: holder ? holder.photoUrl : authorization.personPhotoUrl,
      };
    }
    case 'route':
      return { ...emptyRef, routeId: receiver.routeId, name: receiver.routeName };
    case 'alone':
      return emptyRef;
  }
}
