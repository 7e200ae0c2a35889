import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  ImageWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
  type ImageWidgetSource,
} from 'react-native-android-widget';

import { getInitials } from '@/lib/format/text';
import type { Colors } from '@/lib/theme/colors';
import { FONT_FAMILIES, type FontName } from '@/lib/theme/fonts';
import { RADIUS } from '@/lib/theme/metrics';
import type { WidgetContent, WidgetRelease } from '@/services/widgets';

import appIcon from '../../../assets/icon.png';

export const WIDGET_PADDING = 12;
const WIDGET_RADIUS = 22;

export interface LayoutProps {
  content: WidgetContent;
  colors: Colors;
  /** In dp. The launcher decides the size. */
  width: number;
  height: number;
  readCover: (coverUrl: string) => ImageWidgetSource | null;
}

export function getReleaseClickProps(release: WidgetRelease): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: release.url },
    accessibilityLabel: `${release.title}, ${release.detail}, ${release.dayLabel}`,
  };
}

interface SurfaceProps extends ClickActionProps {
  colors: Colors;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

export function Surface({ colors, style, ...widgetProps }: SurfaceProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: WIDGET_PADDING,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: colors.background,
        ...style,
      }}
      {...widgetProps}
    />
  );
}

interface LabelProps {
  text: string;
  size: number;
  color: HexColor;
  font?: FontName;
  maxLines?: number;
  textAlign?: 'center';
}

/** Does not follow the font scale, because the widget's size does not either. */
export function Label({
  text,
  size,
  color,
  font = 'regular',
  maxLines = 1,
  textAlign,
}: LabelProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontFamily: FONT_FAMILIES[font], color, textAlign }}
    />
  );
}

interface ThumbnailProps extends Pick<LayoutProps, 'colors' | 'readCover'> {
  release: WidgetRelease;
  width: number;
}

export function Thumbnail({ release, width, colors, readCover }: ThumbnailProps): ReactElement {
  const height = release.category === 'music' ? width : Math.round(width * 1.5);
  const image = release.coverUrl && readCover(release.coverUrl);

  return image ? (
    <ImageWidget
      image={image}
      imageWidth={width}
      imageHeight={height}
      radius={RADIUS.sm}
      resizeMode="cover"
    />
  ) : (
    <FlexWidget
      style={{
        width,
        height,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.sm,
        backgroundColor: colors.surfaceRaised,
      }}
    >
      <Label
        text={getInitials(release.title, 1)}
        size={Math.round(width / 2)}
        font="semibold"
        color={colors.textMuted}
      />
    </FlexWidget>
  );
}

export function Notice({ content: { notice }, colors }: LayoutProps): ReactElement {
  return (
    <Surface
      colors={colors}
      clickAction="OPEN_APP"
      accessibilityLabel={`${notice.title}. ${notice.body}`}
      style={{ alignItems: 'center', justifyContent: 'center', flexGap: 4 }}
    >
      <ImageWidget image={appIcon} imageWidth={32} imageHeight={32} radius={RADIUS.md} />
      <Label
        text={notice.title}
        size={15}
        font="semibold"
        color={colors.text}
        maxLines={2}
        textAlign="center"
      />
      <Label
        text={notice.body}
        size={12}
        color={colors.textMuted}
        maxLines={2}
        textAlign="center"
      />
    </Surface>
  );
}
