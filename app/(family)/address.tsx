import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressForm } from '@/components/records/address-form';
import { MasterOnlyScreen } from '@/components/records/master-only-screen';
import { RecordScreen } from '@/components/school/record-screen';
import { useAccount } from '@/contexts/account-context';
import { addressesCollection } from '@/domain/records/address';
import { useDocument } from '@/hooks/data/use-document';
import { mapLoadable } from '@/utils/loadable';

export default function AddressScreen(): ReactNode {
  const { t } = useTranslation();
  const { role, familyId } = useAccount().user;
  const storedAddress = useDocument(addressesCollection, role === 'master' ? familyId : null);
  // Wrapped in an object, because a family with no address gets an empty form and not the missing-record state.
  const formProps = mapLoadable(storedAddress, (address) => ({ address }));

  if (role !== 'master') return <MasterOnlyScreen title={t('records.address.title')} />;
  return (
    <RecordScreen title={t('records.address.title')} loadable={formProps}>
      {({ address }) => <AddressForm address={address} />}
    </RecordScreen>
  );
}
