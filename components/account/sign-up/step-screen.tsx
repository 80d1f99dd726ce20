import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';

const STEPS = ['code', 'privacy', 'details'] as const;

interface StepScreenProps {
  title: string;
  step: (typeof STEPS)[number];
  footer: ReactNode;
  children: ReactNode;
}

/** One step of registering or of joining a family. */
export function StepScreen({ title, step, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const label = t('signUp.step', { stepNumber, stepCount: STEPS.length });
  return (
    <Screen title={title} footer={footer} hasConnectionBanner={false}>
      <View style={layout.tightStack}>
        <Text aria-hidden variant="section" color="muted">
          {label}
        </Text>
        <ProgressBar label={label} fraction={stepNumber / STEPS.length} />
      </View>
      {children}
    </Screen>
  );
}
