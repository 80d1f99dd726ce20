import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '@/components/ui/chip';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { layout } from '@/constants/layout';
import type { Authorization } from '@/domain/authorizations/authorization';
import { formatCode } from '@/domain/codes/code';
import type { Student } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import { useValidityText } from '@/hooks/authorizations/use-validity-text';
import { formatList } from '@/utils/format';
import { useStatusChipProps } from './use-status-chip-props';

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
  const statusChip = useStatusChipProps(authorization);
  const { personName, personPhotoUrl, code, kind } = authorization;
  const studentNames = students.map(({ name }) => (hasFullNames ? name : getFirstName(name)));
  const studentsText = formatList(studentNames, t);
  const validityText = getValidityText(authorization);
  return (
    <Row
      testID="authorization"
      leading={<Photo name={personName} url={personPhotoUrl} size={56} />}
      title={personName}
      subtitle={studentsText}
      touchableProps={{ label: [personName, studentsText, validityText, statusChip.label].join(', ') }}
      onPress={onPress}
    >
      <Text variant="caption" color="muted">
        {validityText}
      </Text>
      <View style={[layout.wrap, styles.status]}>
        <StatusChip {...statusChip} />
        <Text variant="chip" color="secondary">
          {code ? formatCode(code) : t(`gate.authorizationKinds.${kind}`)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 4, rowGap: 4 } });
