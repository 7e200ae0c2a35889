import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import {
  getReleaseClickProps,
  Label,
  Notice,
  Surface,
  Thumbnail,
  WIDGET_PADDING,
  type LayoutProps,
} from './parts';

const LABELS_HEIGHT = 42;
const MAX_COUNT_SIZE = 38;
/** The width of an extra-bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;

export function CountdownWidget(props: LayoutProps): ReactElement {
  const { content, colors, width, height, readCover } = props;
  const { countdown } = content;
  if (!countdown) return <Notice {...props} />;

  const { count, isImminent } = countdown;
  const contentWidth = width - 2 * WIDGET_PADDING;
  const maxCoverHeight = height - 2 * WIDGET_PADDING - LABELS_HEIGHT;
  const coverWidth = Math.floor(Math.min(contentWidth / 2, maxCoverHeight / 1.5));
  const characterWidth = (contentWidth - coverWidth - 4) / count.value.length;
  const countSize = Math.floor(Math.min(MAX_COUNT_SIZE, characterWidth / CHARACTER_WIDTH_RATIO));

  return (
    <Surface colors={colors} {...getReleaseClickProps(countdown)}>
      <FlexWidget style={{ flex: 1, flexDirection: 'row', width: 'match_parent' }}>
        <Thumbnail release={countdown} width={coverWidth} colors={colors} readCover={readCover} />
        <FlexWidget style={{ flex: 1, width: 0, alignItems: 'flex-end' }}>
          <Label
            text={count.value}
            size={countSize}
            font="extrabold"
            color={isImminent ? colors.amberText : colors.text}
          />
          <Label text={count.unit} size={13} color={colors.textMuted} />
        </FlexWidget>
      </FlexWidget>
      <Label text={countdown.title} size={15} font="semibold" color={colors.text} />
      <Label text={countdown.dateLabel} size={12} color={colors.textMuted} />
    </Surface>
  );
}
