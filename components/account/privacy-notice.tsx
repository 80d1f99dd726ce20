import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { SchoolPreview } from '@/domain/account/redemption';

const DEFAULT_SECTIONS = ['data', 'purpose', 'access', 'device', 'rights'] as const;

/** The school's own notice, or the built-in text when it has none. */
export function PrivacyNotice({ schoolName, privacyNotice }: SchoolPreview): ReactNode {
  const { t } = useTranslation();
  if (privacyNotice.trim() !== '') return <Text selectable>{privacyNotice}</Text>;

  return DEFAULT_SECTIONS.map((section) => (
    <View key={section} style={layout.tightStack}>
      <SectionLabel>{t(`privacy.sections.${section}.title`)}</SectionLabel>
      <Text>{t(`privacy.sections.${section}.body`, { schoolName })}</Text>
    </View>
  ));
}
