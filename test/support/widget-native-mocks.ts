import { NativeModules } from 'react-native';

/** The URIs of the files that exist. */
export const fileUris = new Set<string>();

class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
  get exists() {
    return fileUris.has(this.uri);
  }
  base64Sync = () => 'AAAA';
  delete = () => fileUris.delete(this.uri);
  move = async (destination) => fileUris.add(destination.uri);
}

class Directory extends File {
  create = () => undefined;
  list = () => [...fileUris].map((uri) => new File(uri));
}

export const fileSystemMock = { Directory, File, Paths: { cache: 'file:///cache' } };

export const cropImage = jest.fn();

export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (image) => ({
      crop: cropImage.mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => ({
        ...image,
        saveAsync: async () => ({ uri: 'file:///image.jpg' }),
      }),
    }),
  },
};

export const timelinesByName = new Map();
export const liveActivities = new Set();

export const startActivity = jest.fn((props, url, staleDate) => {
  const activity = {
    props,
    url,
    staleDate,
    update: async (nextProps, nextStaleDate) =>
      Object.assign(activity, { props: nextProps, staleDate: nextStaleDate }),
    end: async () => liveActivities.delete(activity),
  };
  liveActivities.add(activity);
});

export const expoWidgetsMock = {
  widgetsDirectory: 'file:///app-group',
  createWidget: (name) => ({ updateTimeline: (timeline) => timelinesByName.set(name, timeline) }),
  createLiveActivity: () => ({ start: startActivity, getInstances: () => [...liveActivities] }),
};

/** The `{ light, dark }` view trees that react-native-android-widget sent to its native module. */
export const treesByName = new Map();

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 340, height: 170 }],
  drawWidgetById: (trees, widgetName) => treesByName.set(widgetName, trees),
};
