const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const FILE_NAME = 'PrivacyInfo.xcprivacy';
const PHASE_TYPE = 'PBXResourcesBuildPhase';

function ensureResourcesPhase(project, targetId, target) {
  const phasesById = project.hash.project.objects[PHASE_TYPE];
  const phase = target.buildPhases.map(({ value }) => phasesById[value]).find(Boolean);
  return phase ?? project.addBuildPhase([], PHASE_TYPE, 'Resources', targetId).buildPhase;
}

function addManifest(project, phase) {
  const comment = `${FILE_NAME} in Resources`;
  if (phase.files.some((file) => file.comment === comment)) return;

  const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, file]) =>
    file.path?.includes(FILE_NAME),
  );
  const uuid = project.generateUuid();
  project.addToPbxBuildFileSection({ uuid, fileRef, basename: FILE_NAME, group: 'Resources' });
  phase.files.push({ value: uuid, comment });
}

/**
 * Copies the app's privacy manifest into each iOS extension. Mods run in reverse order, so app.json
 * lists this plugin before those that create the extensions.
 */
module.exports = function withExtensionPrivacyManifests(config) {
  return withXcodeProject(config, (modConfig) => {
    const { getNativeTargets, isTargetOfType, TargetType } = IOSConfig.Target;
    const project = modConfig.modResults;
    for (const [targetId, target] of getNativeTargets(project)) {
      if (isTargetOfType(target, TargetType.EXTENSION)) {
        addManifest(project, ensureResourcesPhase(project, targetId, target));
      }
    }
    return modConfig;
  });
};
