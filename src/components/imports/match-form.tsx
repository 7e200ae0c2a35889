import { View } from '@tamagui/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FilterField } from '@/components/ui/filter-field';
import { ToggleRow } from '@/components/ui/settings-row';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useResolveImportEntry } from '@/hooks/queries/use-import-mutations';
import { useSearch } from '@/hooks/queries/use-search';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ImportEntry, SearchResult } from '@/lib/api/generated';
import { MAX_SEARCH_QUERY_LENGTH } from '@/lib/api/generated/constants.gen';
import { removeDuplicateIds } from '@/lib/collections';
import { formatTargetFacts } from '@/lib/format/imports';

import { KeepEntryButton } from './keep-entry-button';
import { TargetArtwork } from './target-artwork';

interface SearchCandidatesProps {
  text: string;
  renderCandidate: (target: SearchResult) => ReactElement;
}

function SearchCandidates({ text, renderCandidate }: SearchCandidatesProps): ReactElement {
  const { results, isSearching, error } = useSearch(text);
  return (
    <View>
      {results.map(renderCandidate)}
      {isSearching && <Spinner accessibilityLabel="Searching" />}
      <ErrorText message={error && getErrorMessage(error)} />
      {!isSearching && !error && results.length === 0 && (
        <Text color="textMuted">Nothing found. Try another spelling, or paste a link.</Text>
      )}
    </View>
  );
}

interface MatchFormProps {
  importId: string;
  entry: ImportEntry;
  onResolved: () => void;
}

export function MatchForm({ importId, entry, onResolved }: MatchFormProps): ReactElement {
  const candidates = removeDuplicateIds(
    entry.match ? [entry.match, ...entry.candidates] : entry.candidates,
  );
  const [text, setText] = useState(candidates.length === 0 ? entry.title : '');
  const { mutate, isPending, variables, error } = useResolveImportEntry(importId, entry.id);
  const selectedTarget = isPending ? variables : entry.match;

  const renderCandidate = (target: SearchResult): ReactElement => (
    <ToggleRow
      key={target.id}
      role="radio"
      label={target.title}
      description={formatTargetFacts(target)}
      leading={<TargetArtwork target={target} />}
      isChecked={target.id === selectedTarget?.id}
      isDisabled={isPending}
      onChange={() => mutate(target, { onSuccess: onResolved })}
    />
  );

  return (
    <>
      <FilterField
        label="Search for another title"
        value={text}
        onChange={setText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
      />
      {text.trim() === '' ? (
        <View>{candidates.map(renderCandidate)}</View>
      ) : (
        <SearchCandidates text={text.trim()} renderCandidate={renderCandidate} />
      )}
      {!entry.match && (
        <KeepEntryButton importId={importId} entry={entry} onResolved={onResolved} />
      )}
      <SheetFooter>
        <ErrorText message={error && getErrorMessage(error)} />
        <Button
          variant="secondary"
          label="Skip this title"
          isDisabled={isPending}
          onPress={() => mutate(null, { onSuccess: onResolved })}
        />
      </SheetFooter>
    </>
  );
}
