import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { Guide } from './guides';

function GuideStep({ number, text }: { number: number; text: string }): ReactNode {
  return (
    <View accessible style={[layout.row, styles.step]}>
      <View style={[layout.centered, styles.number, { backgroundColor: useTheme().colors.accentSurface }]}>
        <Text variant="label" color="accent">
          {number}
        </Text>
      </View>
      <Text style={[layout.fill, styles.stepText]}>{text}</Text>
    </View>
  );
}

export function GuideRow({ guide: { name, icon, href } }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`guides.${name}.title`);
  const steps = t(`guides.${name}.steps`, { returnObjects: true });

  function openScreen(): void {
    setIsOpen(false);
    // navigate() would stack a second tab navigator when href is a tab.
    router.dismissTo(href);
  }

  return (
    <>
      <Row icon={icon} title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={title}
          onClose={() => setIsOpen(false)}
          footer={<Button icon="arrow-forward" label={t('help.openScreen')} onPress={openScreen} />}
        >
          <Card style={styles.steps}>
            {steps.map((text, index) => (
              <GuideStep key={text} number={index + 1} text={text} />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.gutter },
  step: { alignItems: 'flex-start' },
  stepText: { marginTop: 4 },
  number: { minWidth: 30, minHeight: 30, borderRadius: RADIUS.chip },
});
