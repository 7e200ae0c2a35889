import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TabHeader } from '@/components/navigation/tab-header';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useDateContext } from '@/hooks/use-clock';
import { formatDate } from '@/lib/format/dates';

// The window width, at font scale 1, below which a labeled button would truncate the date.
const LABELED_BUTTON_MIN_WIDTH = 384;
// Likewise for the date's long form beside three round buttons.
const LONG_DATE_MIN_WIDTH = 340;

export const BriefHeader = memo(function BriefHeader(): ReactElement {
  const navigation = useNavigation();
  const dateContext = useDateContext();
  const { width, fontScale } = useWindowDimensions();
  const dateStyle = width / fontScale >= LONG_DATE_MIN_WIDTH ? 'weekdayLong' : 'weekdayShort';
  const openMyList = (): void => navigation.navigate('MyList');

  return (
    <TabHeader title="My Brief" overline={formatDate(dateContext.today, dateContext, dateStyle)}>
      {width / fontScale >= LABELED_BUTTON_MIN_WIDTH ? (
        <Button label="My List" icon="list" variant="secondary" size="small" onPress={openMyList} />
      ) : (
        <IconButton accessibilityLabel="My List" icon="list" onPress={openMyList} />
      )}
      <IconButton
        accessibilityLabel="Open calendar"
        icon="calendar"
        onPress={() => navigation.navigate('Calendar')}
      />
    </TabHeader>
  );
});
