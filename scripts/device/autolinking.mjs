import { run } from '../project.mjs';

/** Asks Expo's autolinker, as Gradle and CocoaPods do. */
export const autolinking = (...args) =>
  JSON.parse(run('npx', ['expo-modules-autolinking', ...args, '--json']));

/** React Native libraries, by name. */
export const nativeLibraries = system =>
  autolinking('react-native-config', '--platform', system).dependencies;

export const expoModules = system =>
  autolinking('resolve', '--platform', system).modules;
