import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/hooks/account/use-session';

export default function NotFoundScreen(): ReactNode {
  return <Redirect href={useSession().status === 'signedOut' ? '/sign-in' : '/'} />;
}
