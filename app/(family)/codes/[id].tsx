import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthorizationCard } from '@/components/authorizations/authorization-card';
import { AuthorizationStatusLine } from '@/components/authorizations/authorization-status-line';
import { RevokeButton } from '@/components/authorizations/revoke-button';
import { ShareCodeButton } from '@/components/authorizations/share-code-button';
import { UnavailableState } from '@/components/family/unavailable-state';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { useTheme } from '@/contexts/theme-context';
import { useAuthorizationDetails } from '@/hooks/authorizations/use-authorization-details';
import { useMarkSubjectRead } from '@/hooks/notifications/use-notifications';
import { useWindowClass } from '@/hooks/ui/use-window-class';
import { getLoadedData } from '@/utils/loadable';

export default function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loadableDetails = useAuthorizationDetails(id);
  const { isShort } = useWindowClass();
  const cardRef = useRef<View>(null);
  useMarkSubjectRead('authorization', id);

  const details = getLoadedData(loadableDetails);
  if (!details) {
    return (
      <Screen title={t('authorizations.pickupCode')}>
        <LoadableView loadable={loadableDetails}>{() => <UnavailableState subject="code" />}</LoadableView>
      </Screen>
    );
  }

  const { authorization, students, status, isInForce } = details;
  const hasCode = authorization.code !== null;
  const shareButton = hasCode && status === 'active' && (
    <ShareCodeButton personName={authorization.personName} cardRef={cardRef} />
  );
  const revokeButton = isInForce && <RevokeButton authorization={authorization} />;
  // In a short window, a footer with both buttons would cover the code.
  const footer = isShort
    ? shareButton
    : isInForce && (
        <>
          {shareButton}
          {revokeButton}
        </>
      );

  return (
    <Screen
      title={t(hasCode ? 'authorizations.pickupCode' : `gate.authorizationKinds.${authorization.kind}`)}
      footer={footer}
    >
      <AuthorizationStatusLine {...details} />
      {/* Opaque, because chat apps fill the transparent corners of an image with black. */}
      <View ref={cardRef} collapsable={false} style={{ backgroundColor: colors.background }}>
        <AuthorizationCard authorization={authorization} students={students} />
      </View>
      {isShort && revokeButton}
    </Screen>
  );
}
