import appJson from '../app.json';

// Asset paths resolve against this directory, and config plugins apply only to a build of the root.
const { name, slug, scheme, version, userInterfaceStyle, backgroundColor } = appJson.expo;

export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
