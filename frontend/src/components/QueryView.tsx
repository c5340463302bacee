import type { QueryObserverBaseResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useFormatters } from '../i18n/useFormatters';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';
import StateView from './StateView';

type QueryStatus = Pick<
  QueryObserverBaseResult,
  'dataUpdatedAt' | 'error' | 'isFetching' | 'isPaused'
> & { refetch: () => Promise<unknown> };

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton: ReactNode;
  /** For one section of a screen: smaller states, and no banner of its own. */
  isCompact?: boolean;
}

interface QueryViewProps<Data> extends QueryPlaceholderProps {
  query: QueryStatus & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, error or offline state. */
export default function QueryView<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryViewProps<Data>) {
  if (query.data === undefined) {
    const placeholder = (
      <QueryPlaceholder query={query} skeleton={skeleton} isCompact={isCompact} />
    );
    return isCompact ? (
      placeholder
    ) : (
      <ScrollView contentContainerStyle={styles.placeholder}>{placeholder}</ScrollView>
    );
  }
  return (
    <>
      {!isCompact && <StaleDataBanner query={query} />}
      {children(query.data)}
    </>
  );
}

/** What stands in for a query that has no data. */
export function QueryPlaceholder({ query, skeleton, isCompact }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  if (query.isPaused) {
    return (
      <StateView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <StateView
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={formatError(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
        isCompact={isCompact}
      />
    );
  }
  return skeleton;
}

/** Says why the data on screen may be out of date. */
export function StaleDataBanner({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();

  if (isOnline && (!query.error || query.isFetching)) {
    return null;
  }
  return (
    <View style={styles.banner}>
      {isOnline ? (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      ) : (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('common.offlineBanner', { time: formatDateTime(query.dataUpdatedAt) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  banner: { paddingHorizontal: spacing.medium, paddingBottom: spacing.small },
});
