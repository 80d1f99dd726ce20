import type { ReactNode } from 'react';

import { TutorialForm } from '@/components/help/tutorial-form';

export default function NewTutorialScreen(): ReactNode {
  return <TutorialForm tutorial={null} />;
}
