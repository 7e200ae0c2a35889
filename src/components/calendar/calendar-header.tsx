import { View } from '@tamagui/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useToday } from '@/hooks/use-clock';
import { useHasLargeText } from '@/hooks/use-layout';
import { SPACE } from '@/lib/theme/metrics';

import { CalendarOptions } from './calendar-options';

// The window width, at font scale 1, below which "September" does not fit beside the buttons.
const FULL_MONTH_NAME_MIN_WIDTH = 370;

interface CalendarHeaderProps {
  month: string;
  onShowToday: () => void;
}

export function CalendarHeader({ month, onShowToday }: CalendarHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthStart = parseISO(month);
  const year = format(monthStart, 'yyyy');
  const isCurrentYear = useToday().startsWith(year);
  useAnnouncement(format(monthStart, 'MMMM yyyy'));

  return (
    <>
      <ScreenHeader
        title={format(monthStart, width / fontScale >= FULL_MONTH_NAME_MIN_WIDTH ? 'MMMM' : 'MMM')}
        overline={isCurrentYear ? undefined : year}
      >
        {hasLargeText ? (
          <IconButton accessibilityLabel="Today" icon="calendarCheck" onPress={onShowToday} />
        ) : (
          <Button label="Today" variant="secondary" size="small" onPress={onShowToday} />
        )}
        <IconButton
          icon="share"
          accessibilityLabel="Add to your own calendar"
          onPress={() => setIsSheetOpen(true)}
        />
      </ScreenHeader>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Add to your own calendar"
      >
        <View marginHorizontal={-SPACE.lg}>
          <CalendarOptions />
        </View>
      </Sheet>
    </>
  );
}
