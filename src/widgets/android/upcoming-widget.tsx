import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { WIDGET_ROW_COUNT } from '@/lib/widgets/timeline';

import {
  getReleaseClickProps,
  Label,
  Notice,
  Surface,
  Thumbnail,
  WIDGET_PADDING,
  type LayoutProps,
} from './parts';

const MIN_ROW_HEIGHT = 36;
const MAX_ROW_HEIGHT = 72;
const ROW_GAP = 6;

export function UpcomingWidget(props: LayoutProps): ReactElement {
  const { content, colors, height, readCover } = props;
  if (content.releases.length === 0) return <Notice {...props} />;

  const contentHeight = Math.max(MIN_ROW_HEIGHT, height - 2 * WIDGET_PADDING);
  const rowCount = Math.min(WIDGET_ROW_COUNT, Math.floor(contentHeight / MIN_ROW_HEIGHT));
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(contentHeight / rowCount));
  const coverWidth = Math.floor((rowHeight - ROW_GAP) / 1.5);

  return (
    <Surface colors={colors} clickAction="OPEN_APP" accessibilityLabel="Coming up on Morrow">
      {content.releases.slice(0, rowCount).map((release) => (
        <FlexWidget
          key={release.url}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            width: 'match_parent',
            height: rowHeight,
            paddingHorizontal: 2,
          }}
          {...getReleaseClickProps(release)}
        >
          <Thumbnail release={release} width={coverWidth} colors={colors} readCover={readCover} />
          <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: 10 }}>
            <Label text={release.title} size={15} font="semibold" color={colors.text} />
            <Label text={release.detail} size={12} color={colors.textMuted} />
          </FlexWidget>
          <Label
            text={release.dayLabel}
            size={13}
            font={release.isImminent ? 'semibold' : 'regular'}
            color={release.isImminent ? colors.amberText : colors.textMuted}
          />
        </FlexWidget>
      ))}
    </Surface>
  );
}
