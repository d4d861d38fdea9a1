import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
} from "expo/config-plugins";

/**
 * With Expo's default, "singleTask", opening the app from the launcher closes Google
 * Play's payment activity, which cancels a purchase being approved in a banking app.
 */
const withSingleTopLaunchMode: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults,
    );
    activity.$["android:launchMode"] = "singleTop";
    return modConfig;
  });

export default withSingleTopLaunchMode;
