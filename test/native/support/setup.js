/* global jest */
const { NativeModules, Platform } = require('react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// babel-preset-expo would inline this variable.
process.env.EXPO_OS = Platform.OS;

// tentap's hooks import react-native-webview, which requires this module at load time.
NativeModules.RNCWebViewModule = {};

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
