export { GroupStack as default } from '@/components/root/group-stack';
