import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from "expo/config-plugins";

/** The maximum size of the SQLite file. The default, 6 MB, fits about 10,000 photo records. */
const DATABASE_SIZE_IN_MB = 256;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_IN_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
