import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { LoadableView } from '@/components/ui/loadable-view';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import { useAccount } from '@/contexts/account-context';
import { usersCollection } from '@/domain/account/user';
import type { DocResponse } from '@/domain/documents/document';
import { summarizeResponse } from '@/domain/documents/document-summary';
import { useDocument } from '@/hooks/data/use-document';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { getLoadedData } from '@/utils/loadable';
import { SignatureFrame } from './signature-frame';

/** Inserts a space after every 8 characters, so that the digest wraps and can be compared by eye. */
function formatDigest(hexDigest: string): string {
  return hexDigest.replace(/.{8}(?!$)/g, '$& ');
}

export function ResponseDetails({ response }: { response: DocResponse }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isAdmin = useAccount().user.role === 'admin';
  // Empty when the signer's account was deleted or has left the family.
  const signerName = getLoadedData(useDocument(usersCollection, response.userId))?.name ?? '';
  const signatureUri = useMediaUri(response.signatureUrl);

  return (
    <Card>
      <View style={layout.row}>
        <IconTile name="shield-checkmark" tone="success" size={52} />
        <View style={layout.fill}>
          <Text role="heading" variant="header">
            {t(`documents.chips.${summarizeResponse(response).status}`)}
          </Text>
          <Text color="secondary">{joinDetails(signerName, formatDateTime(response.confirmedAt))}</Text>
        </View>
      </View>
      <LoadableView loadable={signatureUri} skeletonRowCount={2}>
        {(uri) =>
          uri !== null && (
            <SignatureFrame signerName={signerName}>
              <Image
                source={{ uri }}
                contentFit="contain"
                cachePolicy="memory"
                accessibilityLabel={t('documents.signature.image')}
                style={layout.fill}
              />
            </SignatureFrame>
          )
        }
      </LoadableView>
      {isAdmin && (
        <View>
          <Text variant="label" color="secondary">
            {t('documents.fingerprint')}
          </Text>
          <Text selectable variant="caption" color="muted">
            {formatDigest(response.pdfSha256)}
          </Text>
        </View>
      )}
    </Card>
  );
}
