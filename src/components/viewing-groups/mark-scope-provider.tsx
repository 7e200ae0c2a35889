import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { IconCircle } from '@/components/ui/icon-circle';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import { MarkScopeContext, type MarkScopeRequest } from '@/hooks/use-mark-episodes';
import type { Person } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';
import { formatNames } from '@/lib/format/viewing-groups';

interface MarkScopeProviderProps {
  coViewers: Person[];
  children: ReactNode;
}

/** Asks "Just me" or "Everyone" for each bulk mark that `children` make. */
export function MarkScopeProvider({ coViewers, children }: MarkScopeProviderProps): ReactElement {
  const sheet = useSheetValue<MarkScopeRequest>();
  const request = sheet.value;
  const names = formatNames(coViewers);

  const handleScopeSelect = (isPersonal: boolean): void => {
    sheet.close();
    request?.onSelect(isPersonal);
  };

  return (
    <MarkScopeContext value={coViewers.length > 0 ? sheet.open : null}>
      {children}
      {request && (
        <Sheet
          isOpen={sheet.isOpen}
          title={`${request.isDone ? 'Mark' : 'Unmark'} ${formatCount(request.episodeCount, 'episode')}`}
          description={`You watch this with ${names}.`}
          onClose={sheet.close}
        >
          <YStack>
            <SettingsRow
              leading={<IconCircle icon="user" color="accent" />}
              label="Just me"
              description="Nobody else’s progress changes"
              trailing={null}
              onPress={() => handleScopeSelect(true)}
            />
            <SettingsRow
              leading={<IconCircle icon="users" color="accent" />}
              label="Everyone"
              description={
                request.isDone
                  ? `Also marks them for ${names}`
                  : `Also unmarks the ones you marked for ${names}`
              }
              trailing={null}
              onPress={() => handleScopeSelect(false)}
            />
          </YStack>
        </Sheet>
      )}
    </MarkScopeContext>
  );
}
