import { XStack, YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Panel } from '@/components/ui/panel';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { WidgetContent, WidgetRelease } from '@/services/widgets';

import type { DevSectionProps } from './dev-section';

interface PreviewProps {
  name: string;
  releases: WidgetRelease[];
  notice: WidgetContent['notice'];
  getLabel: (release: WidgetRelease) => string;
  onOpen: (url: string) => void;
}

function Preview({ name, releases, notice, getLabel, onOpen }: PreviewProps): ReactElement {
  return (
    <Panel gap="sm" padding="md">
      <Text variant="caption" color="textMuted">
        {name}
      </Text>
      {releases.length === 0 && <Text>{`${notice.title}. ${notice.body}`}</Text>}
      {releases.map((release) => (
        <Pressable key={release.url} hasText onPress={() => onOpen(release.url)}>
          <XStack alignItems="center" gap="md">
            <Cover url={release.coverUrl ?? null} category={release.category} width={28} />
            <YStack flex={1}>
              <Text variant="label">{release.title}</Text>
              <Text variant="meta">{release.detail}</Text>
            </YStack>
            <Text variant="label" color={release.isImminent ? 'amberText' : 'textMuted'}>
              {getLabel(release)}
            </Text>
          </XStack>
        </Pressable>
      ))}
    </Panel>
  );
}

function formatCountdown({ count, timer }: WidgetRelease): string {
  return timer ? `Live until ${format(timer.endsAt, 'HH:mm')}` : `${count.value} ${count.unit}`;
}

/** Shows the data of the timeline. Only a phone can draw the widgets' own layouts. */
export function WidgetsSection({ controls }: DevSectionProps): ReactElement | null {
  const { entries } = useStore(controls.fakes.widgets.store);
  const [entryIndex, setEntryIndex] = useState(0);
  const entry = entries[entryIndex % entries.length];
  if (!entry) return null;

  function openUrl(url: string): void {
    controls.setMenuOpen(false);
    controls.fakes.incomingLinks.openUrl(url);
  }

  const { releases, countdown, notice } = entry.content;
  return (
    <>
      <SectionHeader
        title="Widgets"
        description={`From ${format(entry.startsAt, 'EEE d MMM, HH:mm')}`}
      />
      <YStack gap="sm">
        <Preview
          name="Coming Up"
          releases={releases}
          notice={notice}
          getLabel={(release) => release.dayLabel}
          onOpen={openUrl}
        />
        <Preview
          name="Countdown and lock screen"
          releases={countdown ? [countdown] : []}
          notice={notice}
          getLabel={formatCountdown}
          onOpen={openUrl}
        />
        <Button
          label="Next timeline entry"
          variant="secondary"
          onPress={() => setEntryIndex(entryIndex + 1)}
        />
      </YStack>
    </>
  );
}
