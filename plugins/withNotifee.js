const { AndroidConfig, withAndroidManifest, withProjectBuildGradle } = require('expo/config-plugins');

// Notifee registers this repository itself, but too late for Expo's builds, which configure projects on demand.
const MAVEN_REPOSITORY_BLOCK = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

const SERVICE_SUBTYPE_PROPERTY = {
  $: {
    'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
    'android:value': 'Follows the next alarm and fades smart lights in before it rings',
  },
};

/** Declares a component of Notifee's manifest again with one attribute replaced, and returns the declaration. */
function overrideComponent(application, { tag, className, attribute, value }) {
  const name = `app.notifee.core.${className}`;
  const component = { $: { 'android:name': name, [attribute]: value, 'tools:replace': attribute } };
  const otherComponents = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  application[tag] = [...otherComponents, component];
  return component;
}

function withComponentOverrides(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);

    // Notifee declares shortService, which Android stops after 3 minutes.
    const service = overrideComponent(application, {
      tag: 'service',
      className: 'ForegroundService',
      attribute: 'android:foregroundServiceType',
      value: 'specialUse',
    });
    service.property = [SERVICE_SUBTYPE_PROPERTY];

    // Only the system and the app's pending intents start these. If exported, any app could forge a Stop press.
    const notExported = { attribute: 'android:exported', value: 'false' };
    overrideComponent(application, {
      tag: 'activity',
      className: 'NotificationReceiverActivity',
      ...notExported,
    });
    overrideComponent(application, {
      tag: 'receiver',
      className: 'AlarmPermissionBroadcastReceiver',
      ...notExported,
    });
    return manifestConfig;
  });
}

function withMavenRepository(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(MAVEN_REPOSITORY_BLOCK)) {
      gradleConfig.modResults.contents += MAVEN_REPOSITORY_BLOCK;
    }
    return gradleConfig;
  });
}

module.exports = function withNotifee(config) {
  return withMavenRepository(withComponentOverrides(config));
};
