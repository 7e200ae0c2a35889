import type { ImageProps } from '@expo/ui/swift-ui';

import type { Category, ThemeName } from '@/lib/api/generated';
import { THEME_COLORS, type Colors } from '@/lib/theme/colors';
import type { WidgetContent } from '@/services/widgets';

/** Babel turns a `'widget'` function into source text, so its constants must arrive as props. */
export interface StyleProps {
  themes: Record<ThemeName, Colors>;
  symbols: Record<Category, ImageProps['systemName']>;
}

export const STYLE_PROPS: StyleProps = {
  themes: THEME_COLORS,
  symbols: {
    tv: 'tv.fill',
    movie: 'film.fill',
    book: 'book.fill',
    music: 'music.note',
    game: 'gamecontroller.fill',
    event: 'ticket.fill',
  },
};

/** WidgetKit renders its placeholder with no props. */
export type WidgetProps = (WidgetContent & StyleProps) | { themes?: undefined };
