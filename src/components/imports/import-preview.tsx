import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { PagingFooter } from '@/components/ui/paging-footer';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ToggleRow } from '@/components/ui/settings-row';
import { VirtualList } from '@/components/ui/virtual-list';
import { useImportCommand, useSelectImportFollows } from '@/hooks/queries/use-import-mutations';
import { useImportFollows, type ImportFollowKind } from '@/hooks/queries/use-imports';
import { useDateContext } from '@/hooks/use-clock';
import { useColors } from '@/hooks/use-colors';
import { useNextPageRequest } from '@/hooks/use-next-page-request';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { formatFollowFacts } from '@/lib/format/imports';
import { formatCount } from '@/lib/format/text';
import { RADIUS, SPACE } from '@/lib/theme/metrics';
import { showActionToast, showErrorToast } from '@/lib/toast';

import { FollowChoiceHeader } from './follow-choice-header';
import type { ImportProps } from './import-row';
import { PreviewSummary } from './preview-summary';
import { TargetArtwork } from './target-artwork';

// The rows are virtualized, so together they draw the panel that a RowGroup would.
const styles = StyleSheet.create({
  // Each row overlaps the previous one, so that rounding leaves no line between them.
  row: { marginTop: -1, paddingTop: 1, paddingHorizontal: SPACE.md },
  firstRow: {
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  lastRow: {
    paddingBottom: SPACE.xs,
    borderBottomLeftRadius: RADIUS.xl,
    borderBottomRightRadius: RADIUS.xl,
  },
});

function ConfirmBar({ summary }: ImportProps): ReactElement {
  const { mutate, isPending, error } = useImportCommand(summary.id, 'confirm');
  const { bottom } = useSafeAreaInsets();
  const { titleCount } = summary.totals;
  return (
    <YStack
      gap="sm"
      paddingHorizontal="lg"
      paddingTop="md"
      paddingBottom={Math.max(bottom, SPACE.md)}
    >
      <ErrorText message={error && getErrorMessage(error)} variant="meta" />
      <Button
        label={
          titleCount > 0 ? `Import ${formatCount(titleCount, 'title')}` : 'Nothing to import yet'
        }
        isDisabled={titleCount === 0}
        isLoading={isPending}
        onPress={mutate}
      />
    </YStack>
  );
}

export function ImportPreview({ summary }: ImportProps): ReactElement {
  const { navigate } = useNavigation();
  const colors = useColors();
  const dateContext = useDateContext();
  const { titleCount, authorCount } = summary.follows;
  const [selectedKind, setKind] = useState<ImportFollowKind>('titles');
  const kind =
    authorCount > 0 && (titleCount === 0 || selectedKind === 'authors') ? 'authors' : 'titles';
  const query = useImportFollows(summary.id, kind);
  const follows = query.data ?? [];
  const requestNextPage = useNextPageRequest(query);
  const { mutate: selectFollows } = useSelectImportFollows(summary.id, (error) => {
    if (hasErrorCode(error, 'follow_limit_reached')) {
      showActionToast('Your free follows are used up. Untick one first.', 'See Plus', () =>
        navigate('Paywall'),
      );
    } else {
      showErrorToast(`Couldn’t change that. ${getErrorMessage(error)}`);
    }
  });

  return (
    <>
      <VirtualList
        data={follows}
        keyExtractor={({ target }) => target.id}
        renderItem={({ item: follow, index }) => (
          <View
            style={[
              styles.row,
              { backgroundColor: colors.surface },
              index === 0 && styles.firstRow,
              index === follows.length - 1 && styles.lastRow,
            ]}
          >
            <ToggleRow
              role="checkbox"
              label={follow.target.title}
              description={formatFollowFacts(follow, dateContext)}
              leading={<TargetArtwork target={follow.target} />}
              isChecked={follow.isSelected}
              onChange={(isSelected) => selectFollows({ targetId: follow.target.id, isSelected })}
            />
          </View>
        )}
        ListHeaderComponent={
          <View>
            <PreviewSummary summary={summary} />
            <FollowChoiceHeader
              counts={summary.follows}
              kind={kind}
              onKindChange={setKind}
              hasSelectedRow={follows.some(({ isSelected }) => isSelected)}
              onSelectAll={(isSelected) => selectFollows({ isSelected })}
            />
          </View>
        }
        ListEmptyComponent={
          query.data ? null : (
            <QueryPlaceholder query={query} errorTitle="Couldn’t load the titles to follow" />
          )
        }
        ListFooterComponent={<PagingFooter paging={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg }}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1.5}
      />
      <ConfirmBar summary={summary} />
    </>
  );
}
