export { GroupStack as default } from '@/components/root/group-stack';

export const unstable_settings = { anchor: 'sign-in' };
