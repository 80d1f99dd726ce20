import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { type IconName, IconTile } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import type { SetupStep } from '@/domain/dashboard/setup-steps';

const STEPS: Record<SetupStep['name'], { icon: IconName; href: string }> = {
  roster: { icon: 'cloud-upload-outline', href: '/admin/roster' },
  exitSchedules: { icon: 'time-outline', href: '/admin/exit-schedules' },
  islands: { icon: 'car-outline', href: '/admin/islands' },
  staff: { icon: 'person-add-outline', href: '/people' },
  letters: { icon: 'print-outline', href: '/admin/print' },
  pickup: { icon: 'scan-outline', href: '/scan' },
};

export function SetupChecklist({ steps }: { steps: readonly SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const nextStep = steps.find(({ isDone }) => !isDone);
  const progressText = t('dashboard.setup.progress', { done: doneCount, total: steps.length });

  return (
    <Card>
      <View>
        <Text role="heading" variant="header">
          {t('dashboard.setup.title')}
        </Text>
        <Text variant="caption" color="muted">
          {progressText}
        </Text>
      </View>
      <ProgressBar label={progressText} fraction={doneCount / steps.length} />
      {steps.map(({ name, isDone }) => (
        <Row
          key={name}
          leading={isDone ? <IconTile name="checkmark" tone="success" /> : <IconTile name={STEPS[name].icon} />}
          title={t(`dashboard.setup.${name}.title`)}
          subtitle={t(isDone ? 'common.done' : `dashboard.setup.${name}.hint`)}
          stripeColorHex={name === nextStep?.name ? colors.gold : undefined}
          onPress={() => router.navigate(STEPS[name].href)}
        />
      ))}
    </Card>
  );
}
