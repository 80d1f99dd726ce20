import type { Role } from '@/domain/account/user';
import type { SchoolPolicy } from './school';

/** Whether `role` may take the first photo of a person. Replacing a photo always requires an admin. */
export function canTakeFirstPhoto(role: Role, { photoCapture }: SchoolPolicy): boolean {
  switch (role) {
    case 'admin':
      return true;
    case 'staff':
    case 'viewer':
      return photoCapture !== 'family';
    case 'master':
    case 'relative':
    case 'temporary':
      return photoCapture !== 'staff';
  }
}
