import { File } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type ImageWidgetSource,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { THEME_COLORS } from '@/lib/theme/colors';
import { getCurrentContent } from '@/lib/widgets/timeline';
import { CountdownWidget } from '@/widgets/android/countdown-widget';
import { UpcomingWidget } from '@/widgets/android/upcoming-widget';

import type { KeyValueStorage } from '../../key-value-storage';
import type { WidgetEntry, Widgets } from '../../widgets';

const STORAGE_KEY = 'widget-timeline';
/** The names in app.json. */
const WIDGET_NAMES = ['CountdownWidget', 'UpcomingWidget'];
/** The minimum in app.json, in dp. A launcher reports 0 until it has laid the widget out. */
const MIN_WIDGET_SIZE = 110;

function readCover(coverUrl: string): ImageWidgetSource | null {
  const file = new File(coverUrl);
  return file.exists ? `data:image/jpeg;base64,${file.base64Sync()}` : null;
}

function renderLayout(entries: WidgetEntry[], info: WidgetInfo): WidgetRepresentation {
  const Layout = info.widgetName === 'CountdownWidget' ? CountdownWidget : UpcomingWidget;
  const props = {
    content: getCurrentContent(entries, Date.now()),
    width: Math.max(info.width, MIN_WIDGET_SIZE),
    height: Math.max(info.height, MIN_WIDGET_SIZE),
    readCover,
  };
  return {
    light: <Layout {...props} colors={THEME_COLORS.light} />,
    dark: <Layout {...props} colors={THEME_COLORS.dark} />,
  };
}

export function createPlatformWidgets(storage: KeyValueStorage): Widgets {
  // Android has no timelines: it runs this task every 30 minutes and after an add or a resize.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const entries: WidgetEntry[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
    renderWidget(renderLayout(entries, widgetInfo));
  });

  return {
    async setTimeline(entries) {
      await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
      await Promise.all(
        WIDGET_NAMES.map((widgetName) =>
          requestWidgetUpdate({ widgetName, renderWidget: (info) => renderLayout(entries, info) }),
        ),
      );
    },
  };
}
