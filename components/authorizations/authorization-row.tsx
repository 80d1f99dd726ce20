import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { Authorization } from '@/domain/authorizations/authorization';
import { formatCode } from '@/domain/codes/code';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useValidityText } from '@/hooks/authorizations/use-validity-text';
import { formatList, joinDetails } from '@/utils/format';
import { AuthorizationChip } from './authorization-chip';

export interface AuthorizationItem {
  authorization: Authorization;
  /** The students whom it names. */
  students: readonly Student[];
}

interface AuthorizationRowProps extends AuthorizationItem {
  /** For a list that covers several families. */
  hasFullNames?: boolean;
  onPress(): void;
}

export function AuthorizationRow({ authorization, students, hasFullNames, onPress }: AuthorizationRowProps): ReactNode {
  const { t } = useTranslation();
  const getValidityText = useValidityText('relative');
  const { personName, personPhotoUrl, code, kind } = authorization;
  const studentNames = students.map(({ name }) => (hasFullNames ? name : getFirstName(name)));
  return (
    <Row
      testID="authorization"
      leading={<Photo name={personName} url={personPhotoUrl} size={56} />}
      title={personName}
      subtitle={joinDetails(
        formatList(studentNames, t),
        code ? formatCode(code) : kind === 'carpool' && t('gate.authorizationKinds.carpool'),
      )}
      onPress={onPress}
    >
      <View style={[layout.wrap, styles.validity]}>
        <AuthorizationChip authorization={authorization} />
        <Text variant="caption" color="secondary" style={styles.validityText}>
          {getValidityText(authorization)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ validity: { marginTop: 4, rowGap: 4 }, validityText: { flexShrink: 1 } });
