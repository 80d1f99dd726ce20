import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SchoolAuthorizationList } from '@/components/authorizations/school-authorization-list';
import { Button } from '@/components/ui/button';
import { LoadableView } from '@/components/ui/loadable-view';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import {
  MAX_LISTED_AUTHORIZATION_COUNT,
  useActiveSchoolAuthorizations,
} from '@/hooks/authorizations/use-authorizations';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { combineLoadables } from '@/utils/loadable';

export default function SchoolAuthorizationsScreen(): ReactNode {
  const { t } = useTranslation();
  const sources = combineLoadables(useActiveSchoolAuthorizations(), useDirectoryStatus());
  return (
    <Screen
      title={t('home.menu.authorizations')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('authorizations.admin.create')}
          onPress={() => router.navigate('/admin/authorizations/new')}
        />
      }
    >
      <LoadableView loadable={sources}>
        {([{ authorizations, isTruncated }]) => (
          <>
            {isTruncated && (
              <Notice
                tone="warning"
                message={t('authorizations.admin.truncated', { limit: MAX_LISTED_AUTHORIZATION_COUNT })}
              />
            )}
            <SchoolAuthorizationList authorizations={authorizations} />
          </>
        )}
      </LoadableView>
    </Screen>
  );
}
