import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const MODEL_DEPENDENCY_BLOCK = `
dependencies {
    implementation("com.google.mlkit:text-recognition:16.0.1")
}
`;

/**
 * Adds ML Kit's Latin model to the Android app. Without it, Play services downloads the model on
 * first use, and expo-text-extractor fails until the download has finished.
 */
const withBundledTextRecognitionModel: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(MODEL_DEPENDENCY_BLOCK)) {
      modConfig.modResults.contents += MODEL_DEPENDENCY_BLOCK;
    }
    return modConfig;
  });

export default withBundledTextRecognitionModel;
