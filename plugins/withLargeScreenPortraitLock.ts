import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from "expo/config-plugins";

const RESTRICTED_RESIZABILITY_PROPERTY = {
  $: {
    "android:name":
      "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY",
    "android:value": "true",
  },
};

/**
 * At target SDK 36, Android ignores `screenOrientation` on screens at least 600 dp
 * wide, which turns the viewfinder sideways. Target SDK 37 removes this opt-out.
 */
const withLargeScreenPortraitLock: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults,
    );
    Object.assign(activity, { property: [RESTRICTED_RESIZABILITY_PROPERTY] });
    return modConfig;
  });

export default withLargeScreenPortraitLock;
