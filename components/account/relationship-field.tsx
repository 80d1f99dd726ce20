import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { type Relationship, RELATIONSHIPS } from '@/domain/account/user';

interface RelationshipFieldProps extends FieldProps {
  value?: Relationship | null;
  onChange(relationship: Relationship): void;
}

export function RelationshipField({ value = null, ...props }: RelationshipFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = RELATIONSHIPS.map((value) => ({ value, label: t(`common.relationships.${value}`) }));
  return <SelectField {...props} value={value} options={options} />;
}
